import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useRuntime } from '../runtime/RuntimeContext';

const PRESSED_STYLE: ViewStyle = { opacity: 0.6 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  hasHaptics?: boolean;
}

export function Touchable({ onPress, style, hasHaptics, ...props }: TouchableProps): ReactNode {
  const { system } = useRuntime().device;

  function handlePress(): void {
    if (hasHaptics) system.playHaptic();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
