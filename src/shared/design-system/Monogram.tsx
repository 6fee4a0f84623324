import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, type Tone } from './tokens';

interface MonogramProps {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}

/** Decorative: the first character of `name` in a circle. */
export function Monogram({ name, tone = 'neutral', isLarge = false }: MonogramProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const size = isLarge ? 64 : 40;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }}
    >
      <Text variant={isLarge ? 'title' : 'section'} color={tone} allowFontScaling={false}>
        {Array.from(name)[0]}
      </Text>
    </Column>
  );
}
