import type { ReactNode } from 'react';
import { Banner } from '../design-system/Banner';
import { EmptyState } from '../design-system/EmptyState';
import { SkeletonRows } from '../design-system/Skeleton';
import { formatTimestamp, joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/useTranslation';
import { useToday } from '../runtime/useNow';
import type { QueryResult } from './useCachedQuery';
import { useRecoveryAction } from './useRecoveryAction';

interface QueryBannerProps {
  result: QueryResult<unknown>;
  sourceUrl?: string;
}

/** Explains why the cached value on screen could not be refreshed. */
export function QueryBanner({ result, sourceUrl }: QueryBannerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const action = useRecoveryAction(result, sourceUrl);
  const { errorCode, fetchedAt } = result;
  if (errorCode === null || fetchedAt === null) return null;

  const time = formatTimestamp(fetchedAt, today);
  if (
    errorCode === 'offline' ||
    errorCode === 'service-unreachable' ||
    errorCode === 'school-unreachable'
  ) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={joinDetails(t('common.offline'), t('common.updatedAt', { time }))}
        message={errorCode === 'school-unreachable' ? t('common.schoolNotAnswering') : undefined}
        action={action}
      />
    );
  }
  return (
    <Banner
      tone="orange"
      title={t(`errors.${errorCode}`)}
      message={t('common.showingCached', { time })}
      action={action}
    />
  );
}

interface QueryStateProps<Output> {
  result: QueryResult<Output>;
  sourceUrl?: string;
  skeleton?: ReactNode;
  children: (data: Output) => ReactNode;
}

/** Renders the loading, error and offline states of a query around its content. */
export function QueryState<Output>({
  result,
  sourceUrl,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Output>): ReactNode {
  const { t } = useTranslation();
  const action = useRecoveryAction(result, sourceUrl);

  if (result.data !== null) {
    return (
      <>
        <QueryBanner result={result} sourceUrl={sourceUrl} />
        {children(result.data)}
      </>
    );
  }
  if (result.errorCode === null) return skeleton;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('common.loadFailed')}
      message={t(`errors.${result.errorCode}`)}
      action={action}
    />
  );
}
