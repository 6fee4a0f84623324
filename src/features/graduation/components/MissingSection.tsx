import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { setMembership } from '@/shared/collections';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { getNextTermId } from '@/shared/schedule/calendar';
import { formatCourseName } from '@/shared/schedule/format';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { useUpdateAuditSettings } from '../data/settings';
import { useOpenRequirements } from '../data/useOpenRequirements';
import { type Audit, type CourseRequirement } from '../model/audit';
import { formatCategory } from '../model/labels';

const COLLAPSED_COURSE_COUNT = 4;

function SubstitutionSheet({
  course,
  onClose,
}: {
  course: CourseRequirement;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateAuditSettings();
  const setSubstituted = (isSubstituted: boolean): Promise<void> =>
    updateSettings(({ substitutedNames }) => ({
      substitutedNames: setMembership(substitutedNames, course.name, isSubstituted),
    }));
  return (
    <Sheet title={formatCourseName(course)} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          title={t('graduation.missing.substitute')}
          isChecked={course.standing === 'substituted'}
          onChange={isSubstituted => runAction(setSubstituted(isSubstituted))}
        />
      </RowGroup>
      <Footnote>{t('graduation.missing.substituteHint')}</Footnote>
    </Sheet>
  );
}

export function MissingSection({ audit }: { audit: Audit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const nextTermId = getNextTermId(useSchedule().termId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedName, setSelectedName] = useState<string | null>(null);

  const courses = useOpenRequirements(audit);
  const selectedCourse = courses.find(({ name }) => name === selectedName);
  const canExpand = !isExpanded && courses.length > COLLAPSED_COURSE_COUNT;
  const missingByCategory = audit.categories
    .filter(({ missing }) => missing > 0)
    .map(({ category, missing }) => `${formatCategory(category, audit.rules)} ${missing}`);

  function openOfferings(name: string): void {
    // The offerings may spell the course's number differently, so the search omits it.
    navigate('offerings', { term: nextTermId, query: name.replace(/[(（].*$/, '') });
  }

  return (
    <Section
      title={t('graduation.missing.title')}
      action={
        canExpand ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) } : undefined
      }
    >
      <RowGroup>
        {audit.total.missing > 0 ? (
          <ListRow
            icon="layers-outline"
            tone="orange"
            title={t('graduation.missing.credits', { count: audit.total.missing })}
            subtitle={joinDetails(...missingByCategory)}
          />
        ) : (
          <ListRow icon="checkmark-done-outline" title={t('graduation.missing.noCredits')} />
        )}
        {courses
          .slice(0, isExpanded ? undefined : COLLAPSED_COURSE_COUNT)
          .map(({ offeredName, ...course }) => (
            <TranslatedRow
              key={course.name}
              title={formatCourseName(course)}
              subtitle={joinDetails(
                course.credits !== null && t('schedule.credits', { count: course.credits }),
                offeredName && t('graduation.missing.offered'),
              )}
              onPress={course.standing === 'trial' ? undefined : () => setSelectedName(course.name)}
              trailing={
                course.standing !== 'missing' && (
                  <Badge tone="neutral" label={t(`graduation.standing.${course.standing}`)} />
                )
              }
              accessory={
                offeredName !== undefined &&
                course.standing === 'missing' && (
                  <Touchable onPress={() => openOfferings(offeredName)} style={styles.action}>
                    <Badge label={t('graduation.missing.addToTrial')} />
                  </Touchable>
                )
              }
            />
          ))}
      </RowGroup>
      {selectedCourse && (
        <SubstitutionSheet course={selectedCourse} onClose={() => setSelectedName(null)} />
      )}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 140,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
}));
