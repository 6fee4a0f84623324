import { runAction } from '../design-system/toast';
import { useRuntime } from '../runtime/RuntimeContext';

/** Opens a web page in the in-app browser. Ignores other schemes, as URLs come from scraped pages. */
export function useOpenUrl(): (url: string) => void {
  const { device } = useRuntime();
  return url => {
    if (/^https?:\/\//i.test(url)) runAction(device.system.openInAppBrowser(url));
  };
}
