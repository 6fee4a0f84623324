import { useRoute } from '@react-navigation/native';
import { createContext, use } from 'react';

/** The route name of the list that is shown beside the detail pane, if there is one. */
export const ListPaneContext = createContext<string | null>(null);

/** True for a list that is visible although its detail has the focus. */
export function useIsBesideDetail(): boolean {
  return use(ListPaneContext) === useRoute().name;
}
