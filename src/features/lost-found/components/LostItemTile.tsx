import type { LostItem } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Card } from '@/shared/design-system/Card';
import type { IconName } from '@/shared/design-system/Icon';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import type { Tone } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatRelativeDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { TranslatedText } from '@/shared/translation/TranslatedText';

const APPEARANCE_BY_CATEGORY: Record<LostItem['category'], { icon: IconName; tone: Tone }> = {
  card: { icon: 'card-outline', tone: 'blue' },
  wallet: { icon: 'wallet-outline', tone: 'orange' },
  keys: { icon: 'key-outline', tone: 'yellow' },
  electronics: { icon: 'headset-outline', tone: 'purple' },
  umbrella: { icon: 'umbrella-outline', tone: 'teal' },
  bottle: { icon: 'pint-outline', tone: 'green' },
  clothing: { icon: 'shirt-outline', tone: 'pink' },
  other: { icon: 'cube-outline', tone: 'neutral' },
};

export function LostItemTile({
  item,
  isMatch,
  onPress,
}: {
  item: LostItem;
  isMatch: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const date = item.foundDate ?? item.publishedDate;
  return (
    <Touchable onPress={onPress} style={styles.stretched}>
      <Card style={[styles.stretched, isMatch && styles.match]}>
        <Row wraps justify="space-between" align="flex-start">
          <IconTile {...APPEARANCE_BY_CATEGORY[item.category]} size="large" />
          {isMatch && <Badge label={t('lostFound.match')} />}
        </Row>
        <Column gap={2}>
          <TranslatedText variant="strong" numberOfLines={3}>
            {item.title}
          </TranslatedText>
          {item.foundLocation !== null && (
            <TranslatedText variant="caption" color="soft" numberOfLines={2}>
              {item.foundLocation}
            </TranslatedText>
          )}
          {date !== null && (
            <Text variant="caption" color="quiet">
              {formatRelativeDate(date, today)}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  stretched: { flexGrow: 1 },
  match: { borderColor: tones.accent.ink },
}));
