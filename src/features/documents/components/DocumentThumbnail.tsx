import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, type Tone } from '@/shared/design-system/tokens';

const LINE_WIDTHS = [34, 34, 22];

/** A decorative sheet of paper. */
export function DocumentThumbnail({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const { ink, tint } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      gap={5}
      style={[styles.page, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={24} color={tone} />
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width, backgroundColor: ink }]} />
      ))}
    </Column>
  );
}

const useStyles = createStyles(() => ({
  page: {
    width: 60,
    height: 80,
    borderRadius: RADIUS.block,
    borderTopRightRadius: RADIUS.largeCard,
  },
  line: { height: 3, borderRadius: RADIUS.pill, opacity: 0.3 },
}));
