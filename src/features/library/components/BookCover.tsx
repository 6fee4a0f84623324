import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { COURSE_TONES, RADIUS } from '@/shared/design-system/tokens';

/** A drawn cover with the title's first character. A title has the same color on every screen. */
export function BookCover({ title, isLarge }: { title: string; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  const codeSum = sumBy(Array.from(title), character => character.charCodeAt(0));
  const tone = COURSE_TONES[codeSum % COURSE_TONES.length] ?? 'blue';
  const { ink, tint } = useTheme().tones[tone];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.cover, isLarge && styles.large, { backgroundColor: tint, borderColor: ink }]}
    >
      <Text variant={isLarge ? 'display' : 'section'} color={tone} allowFontScaling={false}>
        {/[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase()}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(() => ({
  cover: {
    width: 38,
    height: 50,
    borderLeftWidth: 4,
    borderRadius: 3,
    borderTopRightRadius: RADIUS.block,
    borderBottomRightRadius: RADIUS.block,
  },
  large: { width: 78, height: 106, borderLeftWidth: 7 },
}));
