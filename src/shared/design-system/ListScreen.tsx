import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { useRefreshControl } from './Screen';
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from './ScreenFrame';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS } from './tokens';

interface ListScreenProps<Item>
  extends Omit<ScreenFrameProps, 'children'>, Omit<FlashListProps<Item>, 'children'> {
  /** Scrolls with the list, above its items. */
  header?: ReactNode;
  isRefreshable?: boolean;
}

/** A page whose content is a long, virtualized list. */
export function ListScreen<Item>({
  title,
  actions,
  floatingAction,
  aside,
  header,
  isRefreshable,
  ...listProps
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const padding = useContentPadding({ title, floatingAction });
  return (
    <ScreenFrame title={title} actions={actions} floatingAction={floatingAction} aside={aside}>
      <View style={styles.list}>
        <FlashList
          CellRendererComponent={ListCell}
          keyboardShouldPersistTaps="handled"
          // The default keeps the old first row in view, which hides new results after filtering.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={isRefreshable ? refreshControl : undefined}
          contentContainerStyle={padding}
          ListHeaderComponent={
            <Column gap={16} style={styles.header}>
              {header}
            </Column>
          }
          {...listProps}
        />
      </View>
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
  list: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { paddingBottom: 16 },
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
