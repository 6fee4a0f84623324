import { debounce } from 'es-toolkit/function';
import { t } from 'i18next';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { destinations } from '@/shared/navigation/destinations';
import type { Service } from '@/shared/runtime/service';
import { buildUrl } from '../model/entries';

/** Lets the new screen paint first. */
const REPORT_DELAY_MS = 200;

export const handoffService: Service = {
  start({ device }) {
    function reportCurrentScreen(): void {
      const { link } = currentLinkStore.getState();
      device.extensions.setCurrentScreen(
        link && { url: buildUrl(link), title: t(destinations[link.id].titleKey) },
      );
    }

    reportCurrentScreen();
    const scheduleReport = debounce(reportCurrentScreen, REPORT_DELAY_MS);
    const unsubscribe = currentLinkStore.subscribe(scheduleReport);
    return () => {
      scheduleReport.cancel();
      unsubscribe();
      device.extensions.setCurrentScreen(null);
    };
  },
};
