import type { ReactNode } from 'react';
import { accountRecord } from '@/shared/api/account';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressRing } from '@/shared/design-system/ProgressRing';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { useContact } from '@/shared/navigation/useContact';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { useFavourites, type Favourites } from '@/shared/sync';

/** The `mail` step has no screen; it sends the student a test message instead. */
const STEPS = [
  { id: 'fees', destinationId: 'services' },
  { id: 'mail', destinationId: null },
  { id: 'timetable', destinationId: 'timetable' },
  { id: 'rooms', destinationId: 'map' },
  { id: 'wifi', destinationId: 'wifi' },
  { id: 'reminders', destinationId: 'reminders' },
] as const satisfies { id: string; destinationId: DestinationId | null }[];

function StepRow({
  step: { id, destinationId },
  completed,
}: {
  step: (typeof STEPS)[number];
  completed: Favourites;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { composeMail } = useContact();
  const { studentMailDomain } = useRuntime().campusData.campusLife;
  const address = `${useRecord(accountRecord)?.studentId.toLowerCase() ?? ''}@${studentMailDomain}`;
  const isDone = completed.isFavourite(id);
  return (
    <ListRow
      role="checkbox"
      isChecked={isDone}
      leading={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isDone ? 'accent' : 'quiet'}
        />
      }
      title={t(`freshman.step.${id}`)}
      subtitle={destinationId ? undefined : address}
      onPress={() => runAction(completed.setFavourite(id, !isDone))}
      accessory={
        destinationId ? (
          <IconButton
            icon="chevron-forward"
            color="quiet"
            label={t(destinations[destinationId].titleKey)}
            onPress={() => navigate(destinationId)}
          />
        ) : (
          <IconButton
            icon="mail-outline"
            color="quiet"
            label={t('freshman.sendTestMail')}
            onPress={() => composeMail(address)}
          />
        )
      }
    />
  );
}

export function Checklist({ studentName }: { studentName: string }): ReactNode {
  const { t } = useTranslation();
  // Stored as favourites, so that the ticks sync between devices.
  const completed = useFavourites('freshmanStep');
  const remainingCount = STEPS.filter(step => !completed.isFavourite(step.id)).length;
  const completedCount = STEPS.length - remainingCount;
  return (
    <>
      <Card>
        <Row gap={16}>
          <ProgressRing size={88} fraction={completedCount / STEPS.length}>
            <Text variant="headline" isTabular>{`${completedCount}/${STEPS.length}`}</Text>
          </ProgressRing>
          <Column isFlexible gap={4}>
            <Text variant="headline">{t('freshman.welcome', { name: studentName })}</Text>
            <Text color="quiet">
              {remainingCount > 0
                ? t('freshman.remaining', { count: remainingCount })
                : t('freshman.allDone')}
            </Text>
          </Column>
        </Row>
      </Card>
      <Deferred>
        <Section title={t('freshman.checklist')}>
          <RowGroup>
            {STEPS.map(step => (
              <StepRow key={step.id} step={step} completed={completed} />
            ))}
          </RowGroup>
          <Footnote>{t('freshman.checklistNote')}</Footnote>
        </Section>
      </Deferred>
    </>
  );
}
