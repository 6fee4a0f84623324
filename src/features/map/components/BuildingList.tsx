import { toSchoolDate, type CampusId } from '@nextbell/contract';
import { campusLayouts } from '@nextbell/contract/campus/layouts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { formatTimestamp, isChineseActive, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { createTarget, findVenueTarget, type MapTarget } from '../model/target';

interface BuildingListProps {
  schedule: Schedule;
  campusId: CampusId;
  onSelectTarget: (target: MapTarget) => void;
}

function NextClassRow({
  schedule,
  onSelectTarget,
}: Omit<BuildingListProps, 'campusId'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const meeting = findNextMeeting(schedule, now);
  const target = meeting && findVenueTarget(schedule.campusData, meeting);
  if (!meeting || !target) return null;
  return (
    <RowGroup>
      <ListRow
        icon="navigate"
        title={t('map.toNextClass')}
        subtitle={joinDetails(
          formatTimestamp(meeting.start, toSchoolDate(now)),
          formatCourseName(meeting.course),
          formatVenue(schedule, meeting),
        )}
        onPress={() => onSelectTarget(target)}
      />
    </RowGroup>
  );
}

export function BuildingList({ schedule, campusId, onSelectTarget }: BuildingListProps): ReactNode {
  const styles = useStyles();
  const { buildings, grounds } = campusLayouts[campusId];
  return (
    <>
      <NextClassRow schedule={schedule} onSelectTarget={onSelectTarget} />
      <Deferred>
        <RowGroup>
          {[...buildings, ...grounds].map(footprint => {
            const target = createTarget(schedule.campusData, campusId, footprint);
            const isGround = grounds.includes(footprint);
            return (
              <ListRow
                key={footprint.id}
                icon={isGround ? 'football-outline' : undefined}
                tone="green"
                leading={
                  !isGround && (
                    <View style={styles.letter}>
                      <Text variant="section" color="soft">
                        {footprint.id}
                      </Text>
                    </View>
                  )
                }
                title={localizeText(target.name)}
                // The name on the signs.
                subtitle={isChineseActive() ? undefined : target.name.zh}
                onPress={() => onSelectTarget(target)}
              />
            );
          })}
        </RowGroup>
      </Deferred>
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  letter: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: tones.neutral.tint,
  },
}));
