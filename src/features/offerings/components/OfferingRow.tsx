import type { Offering } from '@nextbell/contract/offerings';
import { memo, type ReactNode } from 'react';
import { formatSlots } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { Touchable } from '@/shared/design-system/Touchable';
import { Draggable } from '@/shared/drag-drop/Draggable';
import { joinDetails, joinList, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { formatCourseName } from '@/shared/schedule/format';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { useTrialActions, type OfferingProps } from '../data/useTrialActions';
import { listOfferingIssues } from '../model/offeringIssues';
import { OfferingBadges } from './OfferingBadges';

interface OfferingRowProps extends OfferingProps {
  onOpen: (offering: Offering) => void;
  /** Whether the trial timetable is on screen as a drop target. */
  isDraggable?: boolean;
}

export const OfferingRow = memo(function OfferingRow({
  onOpen,
  isDraggable = false,
  ...props
}: OfferingRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpening = useIsScreenOpening();
  const { offering, plan } = props;
  const { isEnrolled, isInTrial, canToggle, toggleCourse, swapSection } = useTrialActions(props);
  const [issue, secondIssue] = isEnrolled || isOpening ? [] : listOfferingIssues(plan, offering);
  const addedIcon = issue ? 'remove-circle-outline' : 'checkmark-circle';
  const name = useTranslatedText(formatCourseName(offering));
  const campusName =
    offering.campusId && localizeText(plan.schedule.campusData.campuses[offering.campusId].name);

  const renderRow = (isDragging: boolean): ReactNode => (
    <Column>
      <Row gap={0} align="stretch">
        <Touchable disabled={isDragging} onPress={() => onOpen(offering)} style={styles.content}>
          <Text
            variant="strong"
            color={offering.isCancelled ? 'quiet' : 'main'}
            style={offering.isCancelled && styles.cancelled}
          >
            {name}
          </Text>
          <Text variant="caption" color="soft">
            {joinDetails(formatSlots(plan.schedule, offering.slots), campusName)}
          </Text>
          {!isOpening && (
            <>
              <Text variant="caption" color="quiet" numberOfLines={2} style={styles.details}>
                {joinDetails(offering.code, joinList(offering.teachers), offering.className)}
              </Text>
              <OfferingBadges offering={offering} />
            </>
          )}
          {(isEnrolled || (issue && !isInTrial)) && (
            <Text variant="label" color={issue?.tone ?? 'accent'} style={styles.status}>
              {issue?.text ?? t('offerings.enrolled')}
            </Text>
          )}
        </Touchable>
        {canToggle && !isOpening && (
          <Touchable
            aria-label={t(
              isInTrial ? 'offerings.trial.removeCourse' : 'offerings.trial.addCourse',
              { course: `${name} ${offering.code}` },
            )}
            disabled={isDragging}
            hasHaptics
            onPress={toggleCourse}
            style={styles.toggle}
          >
            <Icon
              name={isInTrial ? addedIcon : 'add-circle-outline'}
              size={30}
              color={isInTrial && issue ? 'quiet' : 'accent'}
            />
          </Touchable>
        )}
      </Row>
      {isInTrial && issue && (
        <Column style={styles.issue}>
          <Banner
            icon={issue.icon}
            tone={issue.tone}
            title={issue.text}
            message={issue.details ?? secondIssue?.details}
            action={{ label: t('offerings.swap.action'), onPress: swapSection }}
          />
        </Column>
      )}
    </Column>
  );

  return (
    <Draggable
      isEnabled={isDraggable && canToggle && !isInTrial}
      item={{ kind: 'course', id: offering.id, label: name, icon: 'book-outline', tone: 'purple' }}
    >
      {renderRow}
    </Draggable>
  );
});

const useStyles = createStyles(() => ({
  content: { flex: 1, gap: 2, paddingLeft: 16, paddingVertical: 12 },
  cancelled: { textDecorationLine: 'line-through' },
  details: { marginBottom: 6 },
  status: { marginTop: 6 },
  toggle: { width: 56, alignItems: 'center', justifyContent: 'center' },
  issue: { paddingHorizontal: 12, paddingBottom: 12 },
}));
