import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { planSpin } from '../model/wheel';

const SPIN_DURATION_MS = 3200;

interface SpinState {
  /** Clockwise degrees. */
  rotation: Animated.Value;
  isSpinning: boolean;
  /** Null while spinning, and once the options have changed. */
  winner: string | null;
  spinWheel: () => Promise<void>;
}

export function useSpin(options: string[]): SpinState {
  const { system } = useRuntime().device;
  const [rotation] = useState(() => new Animated.Value(0));
  const finalRotationRef = useRef(0);
  const [isSpinning, setIsSpinning] = useState(false);
  const [result, setResult] = useState<{ optionsKey: string; winner: string } | null>(null);
  const optionsKey = options.join('\n');

  useEffect(() => () => rotation.stopAnimation(), [rotation, optionsKey]);

  async function spinWheel(): Promise<void> {
    setIsSpinning(true);
    setResult(null);
    const spin = planSpin(options.length, finalRotationRef.current);
    finalRotationRef.current = spin.rotation;
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    Animated.timing(rotation, {
      toValue: spin.rotation,
      duration: isMotionReduced ? 0 : SPIN_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start(({ finished }) => {
      setIsSpinning(false);
      const winner = options[spin.winnerIndex];
      if (!finished || winner === undefined) return;
      setResult({ optionsKey, winner });
      system.playHaptic();
      AccessibilityInfo.announceForAccessibility(winner);
    });
  }

  return {
    rotation,
    isSpinning,
    winner: result?.optionsKey === optionsKey ? result.winner : null,
    spinWheel,
  };
}
