import { MINUTE_MS } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { GapSheet, useGapSuggestions, type GapProps } from '@/features/free-rooms';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useClockSelector } from '@/shared/runtime/useNow';
import { NoteRow } from './NoteRow';

/** With less time left, it is too late to go anywhere else. */
const MIN_REMAINING_MS = 15 * MINUTE_MS;

function SuggestionRow({ title, ...props }: GapProps & { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { nearestRooms, libraryClosesAt, task } = useGapSuggestions(props, { isEnabled: false });
  const roomLabel = nearestRooms[0]?.room.label;
  const fallbackText = t(
    libraryClosesAt === null ? 'lookups.gap.prompt' : 'lookups.gap.libraryOpen',
  );

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Column align="center" style={styles.icon}>
          <Icon name="cafe-outline" size={16} color="quiet" />
        </Column>
        <Column isFlexible gap={2}>
          <Text variant="caption" color="quiet">
            {title}
          </Text>
          <Text variant="label" color="accent" numberOfLines={1}>
            {joinDetails(
              roomLabel ? t('lookups.gap.room', { room: roomLabel }) : fallbackText,
              task?.title,
            )}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="quiet" />
      </Touchable>
      {isOpen && <GapSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function GapRow({ gap, nextMeeting }: GapProps): ReactNode {
  const { t } = useTranslation();
  const start = useClockSelector(now => Math.min(Math.max(now, gap.start), gap.end));
  const title = t('today.list.free', { duration: formatDuration(gap.end - gap.start) });
  if (gap.end - start < MIN_REMAINING_MS) return <NoteRow icon="cafe-outline" text={title} />;
  return <SuggestionRow title={title} gap={{ start, end: gap.end }} nextMeeting={nextMeeting} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 10,
    backgroundColor: colors.page,
  },
  // Lines the text up with the course names, as in `NoteRow`.
  icon: { width: 42, marginRight: 28 },
}));
