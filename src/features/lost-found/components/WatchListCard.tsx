import { useState, type ReactNode } from 'react';
import { KeywordSheet } from '@/features/boards';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { lostFoundTopic } from '../data/lostFoundTopic';

export function WatchListCard({
  terms,
  matchCount,
}: {
  terms: string[];
  matchCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isWatching = terms.length > 0;
  const matchSummary =
    matchCount > 0 ? t('lostFound.matchCount', { count: matchCount }) : t('lostFound.noMatch');

  return (
    <>
      <GradientCard>
        <Column gap={4}>
          <Text variant="title" color="onGradient">
            {isWatching ? matchSummary : t('lostFound.prompt')}
          </Text>
          <Text color="onGradientSoft">{t('lostFound.watchHint')}</Text>
        </Column>
        {isWatching && (
          <Row wraps gap={6}>
            {terms.map(term => (
              <Badge key={term} label={term} tone="onGradient" />
            ))}
          </Row>
        )}
        <Button
          variant="secondary"
          icon="notifications-outline"
          label={t(isWatching ? 'lostFound.editWatchList' : 'lostFound.watch')}
          onPress={() => setIsEditing(true)}
        />
      </GradientCard>
      {isEditing && (
        <KeywordSheet
          title={t('lostFound.watchList')}
          placeholder={t('lostFound.keywordExample')}
          record={lostFoundTopic.keywordsRecord}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
