import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/design-system/Button';
import { Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationLink } from '@/shared/navigation/link';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { Meeting } from '@/shared/schedule/types';
import { getVenueLink } from '../model/venueLink';

interface MeetingLinksProps {
  meeting: Meeting;
  onLeave: () => void;
}

export function MeetingLinks({ meeting, onLeave }: MeetingLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const styles = useStyles();
  const venueLink = getVenueLink(meeting);

  function openLink({ id, params }: DestinationLink): void {
    onLeave();
    navigate(id, params);
  }

  return (
    <Row wraps>
      <View style={styles.cell}>
        <Button
          variant="secondary"
          icon="book-outline"
          label={t('schedule.meeting.openCourse')}
          onPress={() => openLink({ id: 'course', params: { id: meeting.course.id } })}
        />
      </View>
      {venueLink && (
        <View style={styles.cell}>
          <Button
            variant="secondary"
            icon="navigate-outline"
            label={t('schedule.takeMeThere')}
            onPress={() => openLink(venueLink)}
          />
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyles(() => ({ cell: { flexGrow: 1, maxWidth: '100%' } }));
