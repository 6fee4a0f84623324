import { HOUR_MS } from '@nextbell/contract';
import i18next from 'i18next';
import { campusStatusQuery } from '@/features/campus-status';
import { lockSettingsRecord } from '@/features/lock';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { listAccountItems } from '../model/datedItems';
import { buildLibraryCalendar } from '../model/openingHours';
import { libraryReminderTypes, planAccountReminders } from '../model/reminders';
import { libraryAccountQuery } from './accountQueries';
import { isArrivalReminderOnRecord, syncArrivalAlerts } from './arrivalReminder';
import { refreshQuietly } from './libraryQuery';

/** Outside the library's screens the account is fetched at most this often. */
const REFRESH_INTERVAL_MS = 6 * HOUR_MS;

const SOURCE_RECORDS = {
  account: libraryAccountQuery.record,
  campusStatus: campusStatusQuery.record,
};

/** Makes no call while there is no library password. */
async function refreshLibrary(runtime: Runtime): Promise<void> {
  await refreshQuietly(runtime, libraryAccountQuery, REFRESH_INTERVAL_MS);
  await syncArrivalAlerts(runtime);
}

function startLibraryService(runtime: Runtime): () => void {
  // Registering fails while location services are off. The next return to the app tries again.
  const refresh = (): void => void refreshLibrary(runtime).catch(() => undefined);
  const syncAlerts = (): void => void syncArrivalAlerts(runtime).catch(() => undefined);

  refresh();
  const unsubscribeFunctions = [
    subscribeToForeground(refresh),
    runtime.records.subscribeTo(libraryAccountQuery.record, syncAlerts),
    runtime.records.subscribeTo(lockSettingsRecord, syncAlerts),
    runtime.records.subscribeTo(isArrivalReminderOnRecord, syncAlerts),
  ];
  i18next.on('languageChanged', syncAlerts);

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    i18next.off('languageChanged', syncAlerts);
    // Removes the alerts if the service stops because the student signed out.
    syncAlerts();
  };
}

export const libraryContribution: Contribution = {
  service: { start: startLibraryService, refresh: refreshLibrary },
  datedItems: defineItemSource(
    () => SOURCE_RECORDS,
    ({ account, campusStatus }, schedule, today) =>
      account
        ? listAccountItems(account, buildLibraryCalendar(schedule, campusStatus?.notices), today)
        : [],
  ),
  reminders: {
    titleKey: 'library.title',
    types: Object.values(libraryReminderTypes),
    source: defineItemSource(
      () => SOURCE_RECORDS,
      ({ account, campusStatus }, schedule, today) =>
        account
          ? planAccountReminders(
              account,
              buildLibraryCalendar(schedule, campusStatus?.notices),
              today,
            )
          : [],
    ),
  },
};
