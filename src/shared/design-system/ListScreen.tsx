import { Fragment, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import { FIRST_FRAME_ROW_COUNT, StagedRow } from '../runtime/StagedRow';
import { useRefreshControl } from './Screen';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS } from './tokens';

/** In screen heights: two on each side of the visible one. */
const WINDOW_SIZE = 5;

interface ListScreenProps<Item>
  extends
    Omit<ScreenFrameProps, 'children' | 'footer'>,
    Omit<FlatListProps<Item>, 'children' | 'initialNumToRender' | 'renderItem'> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactNode;
  /** Scrolls with the list, above its items. It remounts after a pushed route's first frame. */
  header?: ReactNode;
  isRefreshable?: boolean;
  /** Zero if `header` holds the screen's opening answer. */
  firstFrameRowCount?: number;
}

/** A page whose content is a long, virtualized list. Pass `keyExtractor` if rows have state. */
export function ListScreen<Item>({
  title,
  actions,
  floatingAction,
  aside,
  header,
  isRefreshable,
  firstFrameRowCount = FIRST_FRAME_ROW_COUNT,
  data,
  renderItem,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const padding = useContentPadding({ title, floatingAction });
  const frameProps = { title, actions, floatingAction, aside };

  // The list itself takes as long to mount as its first rows.
  if (useIsScreenOpening()) {
    return (
      <ScreenFrame {...frameProps}>
        <View style={[styles.content, padding]}>
          <View style={styles.header}>{header}</View>
          {data.slice(0, firstFrameRowCount).map((item, index) => (
            <Fragment key={index}>{renderItem({ item, index })}</Fragment>
          ))}
        </View>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        // On Android, clipping detaches the header and takes the focus from its search field.
        removeClippedSubviews={false}
        data={data}
        initialNumToRender={Math.max(firstFrameRowCount, 1)}
        updateCellsBatchingPeriod={16}
        windowSize={WINDOW_SIZE}
        refreshControl={isRefreshable ? refreshControl : undefined}
        contentContainerStyle={[styles.content, padding]}
        ListHeaderComponent={<>{header}</>}
        ListHeaderComponentStyle={styles.header}
        keyExtractor={(_item, index) => String(index)}
        renderItem={info => <StagedRow index={info.index}>{renderItem(info)}</StagedRow>}
        {...listProps}
      />
    </ScreenFrame>
  );
}

/** Draws one row of a virtualized list as part of a card, as `RowGroup` does for short lists. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { gap: 16, paddingBottom: 16 },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
