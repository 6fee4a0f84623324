import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../types';

export function Gradient({ colors, style, children }: GradientProps): ReactNode {
  // The library's view runs through the legacy interop layer, so it gets no children or clipping.
  return (
    <View style={[style, { backgroundColor: colors[0], overflow: 'hidden' }]}>
      <LinearGradient
        colors={[...colors]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
