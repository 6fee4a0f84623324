import { memo, useState, type ReactNode } from 'react';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Schedule } from '@/shared/schedule/types';
import type { Selection } from '../data/useSelection';
import { OptionsSheet, ShareSheet } from './MenuSheets';
import { TermSheet } from './TermSheet';

// Memoized, so that changing week does not render the buttons again.
const HeaderButtons = memo(function HeaderButtons({ termId }: { termId: string }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'share' | 'options' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Row>
      <IconButton
        isRaised
        icon="share-outline"
        label={t('common.share')}
        onPress={() => setOpenSheet('share')}
      />
      <IconButton
        isRaised
        icon="ellipsis-horizontal"
        label={t('timetable.options')}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'share' && <ShareSheet termId={termId} onClose={closeSheet} />}
      {openSheet === 'options' && <OptionsSheet termId={termId} onClose={closeSheet} />}
    </Row>
  );
});

interface TimetableHeaderProps {
  schedule: Schedule;
  weekNumber: number | null;
  onSelect: (selection: Selection) => void;
}

export function TimetableHeader({
  schedule,
  weekNumber,
  onSelect,
}: TimetableHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickingTerm, setIsPickingTerm] = useState(false);
  const position = joinDetails(
    schedule.termId,
    weekNumber !== null && t('format.week', { week: weekNumber }),
  );

  return (
    <Row wraps justify="space-between">
      <Column align="flex-start">
        <Text role="heading" variant="display">
          {t('timetable.title')}
        </Text>
        <Touchable
          aria-label={joinDetails(position, t('timetable.pickTerm'))}
          onPress={() => setIsPickingTerm(true)}
          style={styles.termButton}
        >
          <Text color="quiet">{position}</Text>
          <Icon name="caret-down" size={12} color="quiet" />
        </Touchable>
      </Column>
      <HeaderButtons termId={schedule.termId} />
      {isPickingTerm && (
        <TermSheet
          schedule={schedule}
          weekNumber={weekNumber}
          onSelect={onSelect}
          onClose={() => setIsPickingTerm(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  // Keeps the 44-point target at the height of other tabs' subtitles.
  termButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -10,
    marginBottom: -12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
}));
