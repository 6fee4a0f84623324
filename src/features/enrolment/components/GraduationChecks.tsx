import { countSeatsLeft, type Offering } from '@nextbell/contract/offerings';
import { useMemo, useState, type ReactNode } from 'react';
import { listGaps, useAudit } from '@/features/graduation';
import { CatalogProgress, fitsFreePeriods, OfferingRow, type Planner } from '@/features/offerings';
import { QueryState } from '@/shared/api/QueryState';
import { sortBy } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { createStyles } from '@/shared/design-system/theme';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import { listOpenGaps, type OpenGap } from '../model/gapCandidates';

const PAGE_SIZE = 4;

interface GraduationChecksProps {
  planner: Planner;
  onOpen: (offering: Offering) => void;
}

function GapCandidates({
  gap,
  planner: { plan, catalog },
  onOpen,
}: GraduationChecksProps & { gap: OpenGap }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // Sorted against the plan at mount, so that adding a course does not move the rows.
  const [initialCourses] = useState(plan.courses);
  const candidates = sortBy(
    sortBy(gap.candidates, offering => Number(countSeatsLeft(offering) === 0)),
    offering => Number(!fitsFreePeriods(offering, initialCourses)),
  );
  return (
    <Column style={styles.candidates}>
      <RowGroup>
        {candidates.slice(0, visibleCount).map(offering => (
          <OfferingRow
            key={offering.id}
            offering={offering}
            plan={plan}
            catalog={catalog}
            onOpen={onOpen}
          />
        ))}
        {candidates.length > visibleCount && (
          <Button
            variant="link"
            label={t('enrolment.gaps.more')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Column>
  );
}

function GapRow(props: GraduationChecksProps & { gap: OpenGap }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { description, candidates, isCourse } = props.gap;
  const [title = props.gap.title] = useTranslatedTexts(isCourse ? [props.gap.title] : []);
  const rowProps = { icon: 'school-outline', tone: 'orange', title } as const;
  if (candidates.length === 0) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(
          description,
          props.planner.catalog.isComplete && t('enrolment.gaps.notOffered'),
        )}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={joinDetails(
          description,
          t('enrolment.gaps.offered', { count: candidates.length }),
        )}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <GapCandidates {...props} />}
    </>
  );
}

export function GraduationChecks(props: GraduationChecksProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const auditResult = useAudit();
  const audit = auditResult.data;
  const { catalog, departmentParts } = props.planner;
  const departmentCourseIds = useMemo(
    () => new Set(departmentParts.flatMap(({ offerings }) => offerings.map(({ id }) => id))),
    [departmentParts],
  );
  const openGaps = useMemo(
    () =>
      audit?.total.target
        ? listOpenGaps(listGaps(audit), catalog.offerings, departmentCourseIds)
        : null,
    [audit, catalog, departmentCourseIds],
  );

  return (
    <Section
      title={t('enrolment.gaps.title')}
      action={{ label: t('graduation.title'), onPress: () => navigate('graduation') }}
    >
      {openGaps ? (
        <>
          <CatalogProgress catalog={catalog} />
          <RowGroup>
            {openGaps.length === 0 && (
              <ListRow icon="checkmark-outline" tone="green" title={t('enrolment.gaps.none')} />
            )}
            {openGaps.map(gap => (
              <GapRow key={gap.title} gap={gap} {...props} />
            ))}
          </RowGroup>
        </>
      ) : (
        <QueryState result={auditResult}>
          {() => (
            <RowGroup>
              <ListRow
                icon="school-outline"
                title={t('enrolment.gaps.noRules')}
                onPress={() => navigate('graduation')}
              />
            </RowGroup>
          )}
        </QueryState>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  candidates: { padding: 8, backgroundColor: colors.page },
}));
