import type { Term } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { termsQuery } from '@/features/schedule';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { RowGroup } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { CheckRow } from '@/shared/design-system/ToggleRows';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { getCurrentTermId, getTermWeekRange, getWeekNumber } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import type { Selection } from '../data/useSelection';
import { formatTermSeason, listSelectableTermIds } from '../model/terms';

interface WeekPickerProps {
  term: Term;
  selectedWeek: number | null;
  onSelect: (week: number) => void;
}

function WeekPicker({ term, selectedWeek, onSelect }: WeekPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentWeek = getWeekNumber(term, useToday());
  const weeks = Array.from({ length: term.weekCount }, (_, index) => index + 1);
  return (
    <Row wraps role="radiogroup" aria-label={t('timetable.mode.week')} gap={0} style={styles.weeks}>
      {weeks.map(week => (
        <Touchable
          key={week}
          role="radio"
          aria-label={t('format.week', { week })}
          aria-checked={week === selectedWeek}
          onPress={() => onSelect(week)}
          style={styles.target}
        >
          <View
            style={[
              styles.week,
              week === currentWeek && styles.currentWeek,
              week === selectedWeek && styles.selectedWeek,
            ]}
          >
            <Text variant="strong" color={week === selectedWeek ? 'onAccent' : 'soft'}>
              {week}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

interface TermSheetProps {
  schedule: Schedule;
  weekNumber: number | null;
  onSelect: (selection: Selection) => void;
  onClose: () => void;
}

export function TermSheet({ schedule, weekNumber, onSelect, onClose }: TermSheetProps): ReactNode {
  const { t } = useTranslation();
  const { campusData, term } = schedule;
  const currentTermId = getCurrentTermId(campusData, useToday());
  const listedTerms = useCachedQuery(termsQuery).data ?? [];
  const knownTermIds = [...listedTerms, ...campusData.calendar.terms].map(({ id }) => id);

  return (
    <Sheet title={t('timetable.pickTerm')} onClose={onClose}>
      {closeSheet => (
        <>
          {term && (
            <WeekPicker
              term={term}
              selectedWeek={weekNumber}
              onSelect={week => {
                onSelect({ termId: term.id, date: getTermWeekRange(term, week).startDate });
                closeSheet();
              }}
            />
          )}
          <RowGroup role="radiogroup" aria-label={t('timetable.term')}>
            {listSelectableTermIds(knownTermIds, currentTermId).map(termId => (
              <CheckRow
                key={termId}
                role="radio"
                title={joinDetails(termId, formatTermSeason(termId))}
                subtitle={termId === currentTermId ? t('timetable.currentTerm') : undefined}
                isChecked={termId === schedule.termId}
                onChange={() => {
                  onSelect(termId === currentTermId ? {} : { termId });
                  closeSheet();
                }}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  weeks: { margin: -3 },
  target: { width: '16.66%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  week: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: tones.neutral.tint,
  },
  currentWeek: { borderWidth: 2, borderColor: tones.accent.ink },
  selectedWeek: { backgroundColor: tones.accent.ink },
}));
