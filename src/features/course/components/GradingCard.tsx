import type { GradingItem, Syllabus } from '@nextbell/contract/syllabus';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS, type CourseTone } from '@/shared/design-system/tokens';
import { isChineseActive } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';

const SEGMENT_TONES: CourseTone[] = ['blue', 'purple', 'green', 'orange', 'teal', 'pink', 'yellow'];

const COMMON_LABELS = [
  [/^期中考試?(成績)?$/, 'midterm'],
  [/^期末考試?(成績)?$/, 'final'],
  [/^(平時)?作業(成績)?$/, 'homework'],
  [/^小考$/, 'quizzes'],
  [/^出席率?$/, 'attendance'],
  [/^平時(成績|表現)?$/, 'coursework'],
] as const;

/** Any label but the most common ones stays in the teacher's words. */
function formatLabel({ label }: GradingItem): string {
  const [, key] = COMMON_LABELS.find(([pattern]) => pattern.test(label)) ?? [];
  return key && !isChineseActive() ? t(`course.syllabus.gradingLabels.${key}`) : label;
}

/** The weights as one bar, or the teacher's text if it gives no complete weights. */
export function GradingCard({ syllabus }: { syllabus: Syllabus }): ReactNode {
  useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const labels = useTranslatedTexts(syllabus.grading.map(formatLabel));
  const segments = syllabus.grading.map((item, index) => ({
    percent: item.percent,
    text: t('course.syllabus.weight', { label: labels[index], percent: item.percent }),
    backgroundColor: tones[SEGMENT_TONES[index % SEGMENT_TONES.length] ?? 'blue'].ink,
  }));

  if (segments.length === 0) {
    return (
      <Card>
        <TranslatedText selectable color="soft">
          {syllabus.gradingText}
        </TranslatedText>
      </Card>
    );
  }
  return (
    <Card>
      <Row gap={3}>
        {segments.map(({ percent, backgroundColor }, index) => (
          <View key={index} style={[styles.segment, { flex: percent, backgroundColor }]} />
        ))}
      </Row>
      <Row wraps style={styles.legend}>
        {segments.map(({ text, backgroundColor }, index) => (
          <Row key={index} gap={6} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="soft" style={styles.legendItem}>
              {text}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  segment: { height: 10, borderRadius: RADIUS.pill },
  legend: { columnGap: 14 },
  legendItem: { flexShrink: 1 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.pill },
}));
