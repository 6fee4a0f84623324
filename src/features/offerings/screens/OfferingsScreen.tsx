import type { Offering } from '@nextbell/contract/offerings';
import { partition } from 'es-toolkit/array';
import memoizeOne from 'memoize-one';
import { useMemo, useState, type ReactNode } from 'react';
import { ScheduleRefresh } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { Reserved } from '@/shared/design-system/Reserved';
import { SearchField } from '@/shared/design-system/SearchField';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { createOnDemandComponent } from '@/shared/runtime/onDemandComponent';
import { useBackgroundBatches } from '@/shared/runtime/useBackgroundBatches';
import { useToday } from '@/shared/runtime/useNow';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import type { Schedule } from '@/shared/schedule/types';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CatalogProgress } from '../components/CatalogProgress';
import { FilterChips } from '../components/FilterChips';
import { OfferingRow } from '../components/OfferingRow';
import { OfferingSheet } from '../components/OfferingSheet';
import { PlannerBanner } from '../components/PlannerBanner';
import { usePlanner, type Planner } from '../data/usePlanner';
import type { Catalog } from '../model/catalog';
import { NO_FILTERS, offeringSearcher, searchOfferings } from '../model/searchOfferings';

/** The chips and the result count. */
const FILTERS_HEIGHT = 76;

const TrialPane = createOnDemandComponent(
  async () => (await import('../components/TrialPane')).TrialPane,
);

/** Enrolled courses cannot be added, so they come last among equal matches. */
const sortEnrolledLast = memoizeOne(({ offerings }: Catalog, { courses }: Schedule) => {
  const enrolledIds = new Set(courses.map(({ id }) => id));
  return partition(offerings, ({ id }) => !enrolledIds.has(id)).flat();
});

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
  const { hasTwoColumns } = useWindowLayout();
  const offerings = sortEnrolledLast(catalog, plan.schedule);
  useBackgroundBatches(offerings, offeringSearcher.indexItem);
  const candidates = useStagedItems(offerings, query === '' ? 1 : Infinity);
  const results = useMemo(
    () => searchOfferings(candidates, query, filters, plan.courses),
    [candidates, query, filters, plan],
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
              <Reserved height={FILTERS_HEIGHT}>
                <FilterChips schedule={plan.schedule} filters={filters} onChange={setFilters} />
                <TranslationNotice />
                <ScheduleRefresh schedule={plan.schedule} />
                <PlannerBanner planner={planner} />
                <ResultSummary planner={planner} resultCount={results.length} />
              </Reserved>
            </Column>
            {results.length === 0 && (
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
        firstFrameRowCount={1}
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
