import { useEffect, useState, type ReactNode } from 'react';
import { formatCountdownClock, type Countdown } from '@/device/timeline';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

const TICK_MS = 1000;

export function CountdownCard({ countdown }: { countdown: Countdown }): ReactNode {
  const { clock } = useRuntime().device;
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (now >= countdown.end) return null;
  return (
    <GradientCard role="timer">
      <Row gap={12}>
        <Column isFlexible>
          <Text variant="label" color="onGradientSoft">
            {countdown.heading}
          </Text>
          <Text variant="section" color="onGradient" numberOfLines={2}>
            {countdown.title}
          </Text>
          <Text variant="caption" color="onGradientSoft">
            {countdown.detail}
          </Text>
        </Column>
        <Text variant="title" color="onGradient" isTabular>
          {formatCountdownClock(countdown, now)}
        </Text>
      </Row>
    </GradientCard>
  );
}
