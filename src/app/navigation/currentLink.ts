import type { Route } from '@react-navigation/native';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { DESTINATION_IDS } from '@/shared/navigation/destinations';

export function updateCurrentLink(focusedRoute: Route<string> | undefined): void {
  const id = DESTINATION_IDS.find(candidate => candidate === focusedRoute?.name);
  currentLinkStore.setState({ link: id ? { id, params: focusedRoute?.params } : null });
}
