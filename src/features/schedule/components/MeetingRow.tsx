import { toClockTime } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import type { Meeting, Schedule } from '@/shared/schedule/types';

interface MeetingRowProps {
  schedule: Schedule;
  meeting: Meeting;
  /** Replaces the end time below the start time. */
  timeCaption?: string;
  isPast?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function MeetingRow({
  schedule,
  meeting,
  timeCaption,
  isPast = false,
  trailing,
  onPress,
}: MeetingRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const isCancelled = meeting.cancellation !== null;
  const isDimmed = isPast || isCancelled;
  const color = isDimmed ? 'quiet' : 'main';

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column gap={2} style={styles.times}>
        <Text variant="strong" color={color} isTabular>
          {toClockTime(meeting.start)}
        </Text>
        <Text variant="caption" color="quiet" isTabular>
          {timeCaption ?? toClockTime(meeting.end)}
        </Text>
      </Column>
      <View
        style={[
          styles.colorBar,
          { backgroundColor: isDimmed ? colors.border : tones[meeting.course.tone].ink },
        ]}
      />
      <Column isFlexible gap={2}>
        <Text
          variant="strong"
          color={color}
          numberOfLines={isStacked ? undefined : 2}
          style={isCancelled && styles.cancelled}
        >
          {formatCourseName(meeting.course)}
        </Text>
        <Text variant="caption" color="quiet">
          {joinDetails(
            meeting.origin !== 'timetable' && t(`schedule.origin.${meeting.origin}`),
            formatVenue(schedule, meeting),
          )}
        </Text>
        {isStacked && <Column align="flex-start">{trailing}</Column>}
      </Column>
      {!isStacked && trailing}
    </Touchable>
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
  times: { minWidth: 42 },
  colorBar: { width: 4, borderRadius: 2, alignSelf: 'stretch' },
  cancelled: { textDecorationLine: 'line-through' },
}));
