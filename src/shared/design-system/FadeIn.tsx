import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';

const DURATION_MS = 200;
const RISE_DISTANCE = 8;

export function FadeIn({ style, children }: ViewProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      const duration = isMotionReduced ? 0 : DURATION_MS;
      Animated.timing(progress, { toValue: 1, duration, useNativeDriver: true }).start();
    });
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [RISE_DISTANCE, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
