import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextbookHoldings } from '@/features/library';
import type { Textbook } from '@/features/syllabus';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import type { Tone } from '@/shared/design-system/tokens';

interface TextbookRowProps {
  textbook: Textbook;
  tone: Tone;
  /** Shown above the title. */
  label: string;
}

export function TextbookRow({ textbook, tone, label }: TextbookRowProps): ReactNode {
  const styles = useStyles();
  const { ink, tint } = useTheme().tones[tone];
  const { title, citation } = textbook;
  return (
    <Row gap={12} align="flex-start" style={styles.row}>
      <View style={[styles.cover, { backgroundColor: tint, borderColor: ink }]}>
        <Icon name="book-outline" size={18} color={tone} />
      </View>
      <Column isFlexible gap={2}>
        <Text variant="label" color={tone}>
          {label}
        </Text>
        <Text selectable variant="strong">
          {title}
        </Text>
        {citation !== title && (
          <Text selectable variant="caption" color="quiet">
            {citation}
          </Text>
        )}
        <TextbookHoldings textbook={textbook} />
      </Column>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: { padding: 16, paddingBottom: 4 },
  cover: {
    width: 42,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 4,
    borderRadius: 4,
  },
}));
