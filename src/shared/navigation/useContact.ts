import { t } from 'i18next';
import { showToast } from '../design-system/toast';
import { useRuntime } from '../runtime/RuntimeContext';
import { buildMailtoUrl, buildTelUrl } from './contactUrl';

interface ContactActions {
  /** `phoneNumber` may end in an extension: `#1214`, `ext. 1214` or `分機1214`. */
  dialNumber: (phoneNumber: string) => void;
  composeMail: (address: string) => void;
  /** Ignores every scheme but `tel:` and `mailto:`, as URLs come from scraped pages. */
  openContactUrl: (url: string) => void;
}

export function useContact(): ContactActions {
  const { device } = useRuntime();

  function openContactUrl(url: string): void {
    const target = /^(?:tel|mailto):(.+)/i.exec(url)?.[1];
    if (!target) return;
    device.openContactUrl(url).catch(() => {
      showToast({ message: t('directory.noApp', { target }), isError: true });
    });
  }

  return {
    dialNumber: phoneNumber => openContactUrl(buildTelUrl(phoneNumber)),
    composeMail: address => openContactUrl(buildMailtoUrl(address)),
    openContactUrl,
  };
}
