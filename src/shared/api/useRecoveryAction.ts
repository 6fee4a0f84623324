import type { Action } from '../design-system/Button';
import { runAction } from '../design-system/toast';
import { useTranslation } from '../i18n/useTranslation';
import { useOpenUrl } from '../navigation/useOpenUrl';
import { useRuntime } from '../runtime/RuntimeContext';
import { refreshActiveQueries } from './queryClient';
import type { QueryResult } from './useCachedQuery';

/** The next step for a failed query. `sourceUrl` is the school page that has the same content. */
export function useRecoveryAction(
  result: QueryResult<unknown>,
  sourceUrl?: string,
): Action | undefined {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openUrl = useOpenUrl();

  async function logInAndRefresh(): Promise<void> {
    await runtime.api.renewSession({ isUserInitiated: true });
    await refreshActiveQueries(runtime);
  }

  switch (result.errorCode) {
    case null:
    case 'offline':
      return undefined;
    case 'login-paused':
      return { label: t('common.signInAgain'), onPress: () => runAction(logInAndRefresh()) };
    case 'empty-result':
      return {
        label: t('common.acceptEmpty'),
        onPress: () => runAction(result.acceptEmptyResult()),
      };
    case 'not-in-menu':
    case 'page-unrecognized':
      return {
        label: t('common.openSchoolSite'),
        onPress: () => openUrl(sourceUrl ?? runtime.campusData.links.sis),
      };
    default:
      return {
        label: t('common.retry'),
        isBusy: result.isFetching,
        onPress: () => void refreshActiveQueries(runtime),
      };
  }
}
