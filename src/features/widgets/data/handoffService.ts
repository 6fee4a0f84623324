import { t } from 'i18next';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { destinations } from '@/shared/navigation/destinations';
import type { Service } from '@/shared/runtime/service';
import { buildUrl } from '../model/entries';

export const handoffService: Service = {
  start({ device }) {
    function reportCurrentScreen(): void {
      const { link } = currentLinkStore.getState();
      device.extensions.setCurrentScreen(
        link && { url: buildUrl(link), title: t(destinations[link.id].titleKey) },
      );
    }

    reportCurrentScreen();
    const unsubscribe = currentLinkStore.subscribe(reportCurrentScreen);
    return () => {
      unsubscribe();
      device.extensions.setCurrentScreen(null);
    };
  },
};
