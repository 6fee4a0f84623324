import type { TermRoll } from '@nextbell/contract/attendance';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getPastRollsQuery } from '../data/queries';
import { countEntries } from '../model/absences';
import { COUNTED_KINDS, KIND_TONES, RollCounts } from './RollCounts';
import { SkippedRowsBanner } from './SkippedRowsBanner';

function TermBars({ rolls }: { rolls: TermRoll[] }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const maxCount = Math.max(1, ...rolls.map(roll => roll.entries.length));

  return (
    <RowGroup>
      <View style={styles.row}>
        <RollCounts entries={rolls.flatMap(roll => roll.entries)} />
      </View>
      {rolls.map(({ termId, entries }) => {
        const counts = COUNTED_KINDS.map(kind => ({
          kind,
          count: countEntries(entries, kind),
        })).filter(({ count }) => count > 0);
        const summary = joinDetails(
          ...counts.map(({ kind, count }) => `${t(`attendance.kind.${kind}`)} ${count}`),
        );
        return (
          <Column key={termId} accessible gap={8} style={styles.row}>
            <Row wraps justify="space-between">
              <Text variant="strong">{termId}</Text>
              <Footnote>{summary || t('attendance.clean.title')}</Footnote>
            </Row>
            <Row gap={2} style={styles.track}>
              {counts.map(({ kind, count }) => (
                <View
                  key={kind}
                  style={[
                    styles.segment,
                    {
                      width: `${(count / maxCount) * 100}%`,
                      backgroundColor: tones[KIND_TONES[kind]].ink,
                    },
                  ]}
                />
              ))}
            </Row>
          </Column>
        );
      })}
    </RowGroup>
  );
}

export function TermSummary({
  currentRoll,
  termIds,
}: {
  currentRoll: TermRoll;
  termIds: string[];
}): ReactNode {
  const result = useCachedQuery(getPastRollsQuery(termIds.filter(id => id !== currentRoll.termId)));
  return (
    <QueryState result={result}>
      {pastRolls => (
        <>
          <SkippedRowsBanner count={sumBy(pastRolls, roll => roll.skippedRowCount)} />
          <TermBars rolls={[currentRoll, ...pastRolls]} />
        </>
      )}
    </QueryState>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: 16, paddingVertical: 14 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.well },
  segment: { flexShrink: 1, height: 6, borderRadius: RADIUS.pill },
}));
