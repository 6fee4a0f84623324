import { MINUTE_MS } from '@nextbell/contract';
import { debounce } from 'es-toolkit/function';
import i18next from 'i18next';
import { refreshSchedule } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import { runAction } from '@/shared/design-system/toast';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import type { Service } from '@/shared/runtime/service';
import { clearTimeline, publishTimeline } from './publishTimeline';

const DEBOUNCE_MS = 300;

export const timelineService: Service = {
  async refresh(runtime) {
    // Waits for new closures. Offline, the cached schedule still extends the timeline.
    await refreshSchedule(runtime).catch(() => undefined);
    await publishTimeline(runtime);
  },

  start(runtime) {
    const schedulePublication = debounce(
      () => runAction(publishTimeline(runtime, { skipIfUnchanged: true })),
      DEBOUNCE_MS,
    );

    schedulePublication();
    const minuteTimer = setInterval(schedulePublication, MINUTE_MS);
    const subscriptions = [
      runtime.records.subscribe(schedulePublication),
      subscribeToForeground(() => runAction(publishTimeline(runtime))),
    ];
    i18next.on('languageChanged', schedulePublication);

    return () => {
      schedulePublication.cancel();
      clearInterval(minuteTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
      i18next.off('languageChanged', schedulePublication);
      // Services also stop when Android destroys the activity; the widgets must outlive that.
      if (!getActiveAccount(runtime.records)) runAction(clearTimeline(runtime));
    };
  },
};
