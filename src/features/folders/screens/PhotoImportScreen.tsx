import { DAY_MS, toInstant } from '@nextbell/contract';
import { useMemo, useState, type ReactNode } from 'react';
import type { LibraryListing } from '@/device/media';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { Segments } from '@/shared/design-system/Segments';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { ImportReview } from '../components/ImportReview';
import { usePhotos } from '../data/photos';
import { useFolder } from '../data/useFolder';
import { listImportGroups } from '../model/filing';

const PERIODS = ['week', 'month', 'term'] as const;
type Period = (typeof PERIODS)[number];
/** Each period is also limited to the term. */
const PERIOD_DAY_COUNTS: Record<Period, number> = { week: 7, month: 30, term: Infinity };

export function PhotoImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock, photos, system } = useRuntime().device;
  const params = useDestinationParams();
  const { schedule, isInTimetable } = useFolder(params.courseId ?? '');
  const courseId = isInTimetable ? params.courseId : undefined;
  const storedPhotos = usePhotos();
  const [period, setPeriod] = useState<Period>('term');
  const [isSearching, setIsSearching] = useState(false);
  const [result, setResult] = useState<LibraryListing | 'denied' | null>(null);
  const listing = result === 'denied' ? null : result;
  const groups = useMemo(
    () =>
      listing && storedPhotos
        ? listImportGroups(schedule, listing.photos, { storedPhotos, courseId })
        : [],
    [schedule, listing, storedPhotos, courseId],
  );

  function searchLibrary(): void {
    const end = clock.getNow();
    const termStart = schedule.term ? toInstant(schedule.term.startDate) : end;
    const start = Math.max(termStart, end - PERIOD_DAY_COUNTS[period] * DAY_MS);
    setIsSearching(true);
    runAction(
      photos
        .listLibraryPhotos({ start, end })
        .then(setResult)
        .finally(() => setIsSearching(false)),
    );
  }

  const accessBanner = (result === 'denied' || listing?.isLimited) && (
    <Banner
      icon="lock-closed-outline"
      tone="orange"
      title={listing ? t('folders.import.limited') : t('folders.import.denied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => runAction(system.openAppSettings()),
      }}
    />
  );

  if (groups.length > 0) return <ImportReview groups={groups} banner={accessBanner} />;
  return (
    <Screen title={t('folders.import.title')}>
      <EmptyState
        icon="images-outline"
        tone="purple"
        title={listing ? t('folders.import.noneTitle') : t('folders.import.introTitle')}
        message={listing ? t('folders.import.noneMessage') : t('folders.import.introMessage')}
      />
      {accessBanner}
      <Segments
        label={t('folders.import.period')}
        options={PERIODS.map(value => ({ value, label: t(`folders.import.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Button
        icon="search"
        label={t('folders.import.find')}
        isBusy={isSearching}
        onPress={searchLibrary}
      />
    </Screen>
  );
}
