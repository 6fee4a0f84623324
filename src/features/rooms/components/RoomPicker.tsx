import { toClockTime, type Interval } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { listAvailableIntervals, type RoomDay } from '../model/bookingRules';
import { TimelineTrack } from './TimelineTrack';

const OVERVIEW_HEIGHT = 8;

interface RoomPickerProps {
  days: RoomDay[];
  range: Interval;
  selectedRoomId: number;
  onChange: (roomId: number) => void;
}

export function RoomPicker({ days, range, selectedRoomId, onChange }: RoomPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowGroup role="radiogroup" aria-label={t('rooms.room')}>
      {days.map(day => {
        const { id, name } = day.room;
        const isSelected = id === selectedRoomId;
        const [firstGap] = listAvailableIntervals(day);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onChange(id)}
            style={styles.row}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'quiet'}
            />
            <Column isFlexible gap={6}>
              <Row wraps justify="space-between">
                <TranslatedText variant="strong">{name}</TranslatedText>
                <Text variant="caption" color="quiet">
                  {firstGap
                    ? t('rooms.freeFrom', { time: toClockTime(firstGap.start) })
                    : t('rooms.fullyBooked')}
                </Text>
              </Row>
              <TimelineTrack day={day} range={range} height={OVERVIEW_HEIGHT} />
            </Column>
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const useStyles = createStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
}));
