import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/shared/design-system/theme';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { ListPaneContext } from '@/shared/navigation/listPane';
import { createSplitRouter, getScreenName, isDetailRoute } from './splitRouter';

type StackState = StackNavigationState<ParamListBase>;

/**
 * The index of the detail pane's first route, or `routes.length`. A route stays in that pane when
 * the window narrows, because moving it would remount it and lose its scroll offset and input.
 */
function useSplitIndex({ routes, index }: StackState, hasTwoColumns: boolean): number {
  const [detailKey, setDetailKey] = useState<string>();
  const detailIndex = routes.findIndex(({ key }) => key === detailKey);
  if (detailIndex > 0) return detailIndex;
  if (!hasTwoColumns || !isDetailRoute(routes, index)) return routes.length;
  setDetailKey(routes[index]?.key);
  return index;
}

function SplitStackNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitRouter, props);
  return render(
    <Panes state={state} describe={describe} descriptors={descriptors} navigation={navigation} />,
  );
}

function Panes({ state, ...viewProps }: Parameters<typeof NativeStackView>[0]): ReactNode {
  const styles = useStyles();
  const { hasTwoColumns } = useWindowLayout();
  const splitIndex = useSplitIndex(state, hasTwoColumns);
  const mainRoutes = state.routes.slice(0, splitIndex);
  const detailRoutes = state.routes.slice(splitIndex);
  const hasDetail = detailRoutes.length > 0;
  const listRoute = hasDetail && hasTwoColumns ? mainRoutes.at(-1) : undefined;

  return (
    <View style={styles.panes}>
      <View collapsable={false} aria-hidden={hasDetail && !hasTwoColumns} style={styles.mainPane}>
        <ListPaneContext value={listRoute ? getScreenName(listRoute) : null}>
          <NativeStackView
            {...viewProps}
            state={{ ...state, routes: mainRoutes, index: mainRoutes.length - 1 }}
          />
        </ListPaneContext>
      </View>
      {hasDetail && (
        <View collapsable={false} style={hasTwoColumns ? styles.detailPane : styles.coveringPane}>
          <NativeStackView
            key={detailRoutes[0]?.key}
            {...viewProps}
            state={{
              ...state,
              routes: detailRoutes,
              index: detailRoutes.length - 1,
              preloadedRoutes: [],
            }}
          />
        </View>
      )}
    </View>
  );
}

/** A native stack that shows a detail, and the screens opened from it, beside its list in a wide window. */
export const SplitStack = createNavigatorFactory(SplitStackNavigator)() as TypedNavigator<
  NativeStackTypeBag<ParamListBase, undefined>
>;

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1, overflow: 'hidden' },
  detailPane: { flex: 1, overflow: 'hidden', borderLeftWidth: 1, borderColor: colors.line },
  coveringPane: { position: 'absolute', inset: 0 },
}));
