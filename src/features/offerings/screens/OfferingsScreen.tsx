import type { Offering } from '@nextbell/contract/offerings';
import { useMemo, useState, type ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { sortBy } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { createOnDemandComponent } from '@/shared/runtime/onDemandComponent';
import { useBackgroundBatches } from '@/shared/runtime/useBackgroundBatches';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { useToday } from '@/shared/runtime/useNow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CatalogProgress } from '../components/CatalogProgress';
import { FilterChips } from '../components/FilterChips';
import { OfferingRow } from '../components/OfferingRow';
import { OfferingSheet } from '../components/OfferingSheet';
import { PlannerBanner } from '../components/PlannerBanner';
import { usePlanner, type Planner } from '../data/usePlanner';
import { NO_FILTERS, offeringSearcher, searchOfferings } from '../model/searchOfferings';

const TrialPane = createOnDemandComponent(
  async () => (await import('../components/TrialPane')).TrialPane,
);

function ResultSummary({
  planner,
  resultCount,
}: {
  planner: Planner;
  resultCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const today = useToday();
  const { plan, catalog, catalogResult } = planner;
  if (catalogResult.fetchedAt === null) return null;
  return (
    <>
      <CatalogProgress catalog={catalog} />
      <Row wraps justify="space-between" style={styles.summary}>
        <Text variant="caption" color="quiet" style={styles.summaryText}>
          {joinDetails(
            t('schedule.courseCount', { count: resultCount }),
            t('common.updatedAt', { time: formatTimestamp(catalogResult.fetchedAt, today) }),
            catalog.skippedRowCount > 0 &&
              t('offerings.skippedRows', { count: catalog.skippedRowCount }),
          )}
        </Text>
        <Button
          variant="link"
          label={joinDetails(
            t('offerings.trial.title'),
            plan.trialCourses.length > 0 && String(plan.trialCourses.length),
          )}
          onPress={() => navigate('trial')}
        />
      </Row>
    </>
  );
}

function EmptyResults({
  planner: { catalog, catalogResult },
  onClearFilters,
}: {
  planner: Planner;
  onClearFilters?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (catalogResult.data === null)
    return <QueryState result={catalogResult}>{() => null}</QueryState>;
  if (catalog.offerings.length === 0) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('offerings.unpublishedTitle')}
        message={t('offerings.unpublishedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t(catalog.isComplete ? 'offerings.noMatchTitle' : 'offerings.noMatchYetTitle')}
      message={t('offerings.noMatchMessage')}
      action={onClearFilters && { label: t('offerings.filter.clear'), onPress: onClearFilters }}
    />
  );
}

export function OfferingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const planner = usePlanner();
  const { plan, catalog, termChoice } = planner;
  const initialQuery = useDestinationParams().query ?? '';
  const [query, setQuery] = useState(initialQuery);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openOffering, setOpenOffering] = useState<Offering | null>(null);
  const hasPainted = useHasPainted();
  const { hasTwoColumns } = useWindowLayout();
  const enrolledCourses = plan.schedule.courses;
  const offerings = useMemo(() => {
    if (!hasPainted) return [];
    // Enrolled courses cannot be added, so they come last among equal matches.
    const enrolledIds = new Set(enrolledCourses.map(({ id }) => id));
    return sortBy(catalog.offerings, ({ id }) => Number(enrolledIds.has(id)));
  }, [catalog, enrolledCourses, hasPainted]);
  useBackgroundBatches(offerings, offeringSearcher.indexItem);
  const results = useMemo(
    () => searchOfferings(offerings, query, filters, plan.courses),
    [offerings, query, filters, plan],
  );

  return (
    <>
      <ListScreen
        title={t('offerings.title')}
        actions={
          <IconButton
            icon="list-circle-outline"
            label={t('enrolment.title')}
            onPress={() => navigate('enrolment')}
          />
        }
        aside={hasTwoColumns && <TrialPane planner={planner} onOpen={setOpenOffering} />}
        isRefreshable
        keyboardDismissMode="on-drag"
        header={
          <>
            <Segments {...termChoice} />
            <Column gap={8}>
              <SearchField
                label={t('offerings.search')}
                defaultValue={initialQuery}
                onChange={setQuery}
              />
              <Deferred>
                <FilterChips schedule={plan.schedule} filters={filters} onChange={setFilters} />
                <TranslationNotice />
                <PlannerBanner planner={planner} />
                <ResultSummary planner={planner} resultCount={results.length} />
              </Deferred>
            </Column>
            {hasPainted && results.length === 0 && (
              <EmptyResults
                planner={planner}
                onClearFilters={
                  Object.values(filters).some(Boolean) ? () => setFilters(NO_FILTERS) : undefined
                }
              />
            )}
          </>
        }
        data={results}
        renderItem={({ item, index: rowIndex }) => (
          <GroupedRow isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <OfferingRow
              offering={item}
              plan={plan}
              catalog={catalog}
              isDraggable={hasTwoColumns}
              onOpen={setOpenOffering}
            />
          </GroupedRow>
        )}
      />
      {openOffering && (
        <OfferingSheet
          offering={openOffering}
          plan={plan}
          catalog={catalog}
          onClose={() => setOpenOffering(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  // Offsets the empty part of the link's 44-point target.
  summary: { marginTop: -6, marginBottom: -14 },
  summaryText: { flexGrow: 1, flexBasis: '40%' },
}));
