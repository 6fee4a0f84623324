import type { ReactNode } from 'react';
import { formatSlots } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName, formatVenue } from '@/shared/schedule/format';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { useCopyText } from '../data/useCopyText';
import { useTrialActions, type OfferingProps } from '../data/useTrialActions';
import { listOfferingIssues } from '../model/offeringIssues';
import { OfferingBadges } from './OfferingBadges';

function OfferingFacts({ offering, plan: { schedule } }: OfferingProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { slots, teachers, capacity, enrolledCount, code } = offering;
  const note = useTranslatedText(offering.note);
  return (
    <RowGroup>
      {slots.length === 0 && <ListRow icon="time-outline" title={t('schedule.noFixedTime')} />}
      {slots.map((slot, index) => (
        <ListRow
          key={index}
          icon="time-outline"
          title={formatSlots(schedule, [slot])}
          subtitle={formatVenue(schedule, {
            campusId: slot.campusId ?? schedule.homeCampusId,
            rooms: slot.rooms,
          })}
        />
      ))}
      {teachers.length > 0 && (
        <ListRow icon="person-outline" tone="blue" title={joinList(teachers)} />
      )}
      {capacity !== null && enrolledCount !== null && (
        <ListRow
          icon="people-outline"
          tone="purple"
          title={t('offerings.seatsTaken', { enrolledCount, capacity })}
        />
      )}
      {offering.isRestricted && (
        <ListRow icon="lock-closed-outline" tone="orange" title={t('offerings.restricted')} />
      )}
      {note !== '' && (
        <ListRow icon="reader-outline" tone="yellow" title={t('offerings.note')} subtitle={note} />
      )}
      {code !== '' && (
        <ListRow
          icon="keypad-outline"
          tone="teal"
          title={t('offerings.copyCode', { code })}
          trailing={<Icon name="copy-outline" color="quiet" />}
          onPress={() => copyText(code)}
        />
      )}
    </RowGroup>
  );
}

export function OfferingSheet({
  onClose,
  ...props
}: OfferingProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { offering, plan } = props;
  const { isEnrolled, isInTrial, canToggle, toggleCourse, swapSection } = useTrialActions(props);
  const issues = listOfferingIssues(plan, offering);
  const title = useTranslatedText(formatCourseName(offering));

  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <>
          <Column gap={8}>
            <OfferingBadges offering={offering} />
            <Text color="quiet">
              {joinDetails(
                title !== offering.name && offering.name,
                offering.className,
                offering.categoryName,
              )}
            </Text>
          </Column>
          {isEnrolled && (
            <Banner icon="checkmark-circle-outline" tone="accent" title={t('offerings.enrolled')} />
          )}
          {issues.map(({ icon, tone, text, details }) => (
            <Banner key={icon} icon={icon} tone={tone} title={text} message={details} />
          ))}
          <OfferingFacts {...props} />
          {isInTrial && issues.length > 0 && (
            <Button
              icon="swap-horizontal"
              label={t('offerings.swap.action')}
              onPress={() => {
                if (swapSection()) closeSheet();
              }}
            />
          )}
          {canToggle && (
            <Button
              variant={isInTrial ? 'danger' : 'primary'}
              label={t(isInTrial ? 'offerings.trial.remove' : 'offerings.trial.add')}
              onPress={() => {
                toggleCourse();
                closeSheet();
              }}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
