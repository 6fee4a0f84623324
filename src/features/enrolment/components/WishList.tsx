import type { ReactNode } from 'react';
import Sortable from 'react-native-sortables';
import { useCopyText } from '@/features/offerings';
import { formatSlots } from '@/features/schedule';
import { reorderTrialCourses, type Plan, type TrialOffering } from '@/features/trial';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { SortableList } from '@/shared/design-system/SortableList';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';

function WishRow({
  plan,
  course,
  index,
}: {
  plan: Plan;
  course: TrialOffering;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const copyText = useCopyText();
  const name = useTranslatedText(formatCourseName(course));

  function moveUp(): void {
    const courses = plan.trialCourses.filter(({ id }) => id !== course.id);
    courses.splice(index - 1, 0, course);
    runAction(reorderTrialCourses(runtime, courses));
  }

  return (
    <RowGroup>
      <Row wraps gap={0} justify="flex-end" style={styles.row}>
        <Column style={styles.course}>
          <Sortable.Handle>
            <Row gap={10} style={styles.handle}>
              <Column align="center">
                <Text variant="section" color="accent" isTabular>
                  {index + 1}
                </Text>
                <Icon name="reorder-two-outline" size={18} color="quiet" />
              </Column>
              <Column isFlexible gap={2}>
                <Text variant="strong">{name}</Text>
                <Text variant="caption" color="quiet">
                  {formatSlots(plan.schedule, course.slots)}
                </Text>
              </Column>
            </Row>
          </Sortable.Handle>
        </Column>
        {index > 0 && (
          <IconButton
            icon="chevron-up"
            label={t('enrolment.wishList.moveUp', { course: name })}
            onPress={moveUp}
          />
        )}
        {course.code !== '' && (
          <Touchable
            aria-label={t('offerings.copyCode', { code: course.code })}
            hasHaptics
            onPress={() => copyText(course.code)}
            style={styles.code}
          >
            <Text variant="strong" color="accent" isTabular>
              {course.code}
            </Text>
            <Icon name="copy-outline" size={16} color="accent" />
          </Touchable>
        )}
      </Row>
    </RowGroup>
  );
}

/** The plan's trial courses in the order that the student will enter them. */
export function WishList({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const copyText = useCopyText();
  const codes = plan.trialCourses
    .filter(course => !course.isCancelled && course.code !== '')
    .map(course => course.code);

  return (
    <Section
      title={t('enrolment.wishList.title')}
      action={{ label: t('offerings.trial.findCourses'), onPress: () => navigate('offerings') }}
    >
      {plan.trialCourses.length === 0 ? (
        <RowGroup>
          <ListRow
            icon="heart-outline"
            tone="pink"
            title={t('enrolment.wishList.emptyTitle')}
            subtitle={t('enrolment.wishList.emptyMessage')}
            onPress={() => navigate('offerings')}
          />
        </RowGroup>
      ) : (
        <SortableList
          items={plan.trialCourses}
          renderItem={({ item, index }) => <WishRow plan={plan} course={item} index={index} />}
          onReorder={courses => runAction(reorderTrialCourses(runtime, courses))}
        />
      )}
      {codes.length > 1 && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('enrolment.wishList.copyAll')}
          onPress={() => copyText(codes.join(' '))}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { padding: 10 },
  course: { flexGrow: 1, flexBasis: '45%' },
  handle: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 4 },
  code: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    backgroundColor: tones.accent.tint,
  },
}));
