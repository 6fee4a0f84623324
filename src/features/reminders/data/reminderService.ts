import { debounce } from 'es-toolkit/function';
import i18next from 'i18next';
import { runAction } from '@/shared/design-system/toast';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import type { Service } from '@/shared/runtime/service';
import { resetReminderState, syncReminders } from './syncReminders';

const DEBOUNCE_MS = 200;

export const reminderService: Service = {
  refresh: syncReminders,

  start(runtime) {
    const scheduleSync = debounce(
      () => runAction(syncReminders(runtime, { skipIfUnchanged: true })),
      DEBOUNCE_MS,
    );

    runAction(syncReminders(runtime));
    const unsubscribeFromRecords = runtime.records.subscribe(scheduleSync);
    const unsubscribeFromForeground = subscribeToForeground(() =>
      runAction(syncReminders(runtime)),
    );
    i18next.on('languageChanged', scheduleSync);

    return () => {
      scheduleSync.cancel();
      unsubscribeFromRecords();
      unsubscribeFromForeground();
      i18next.off('languageChanged', scheduleSync);
      resetReminderState(runtime);
    };
  },
};
