import { useEffect, useState, type ReactNode } from 'react';
import { FIRST_FRAME_ROW_COUNT } from '../runtime/StagedRow';
import { runAfterPaint } from '../runtime/useHasPainted';
import { Row } from './Layout';
import { GroupedRow, ListScreen } from './ListScreen';
import type { ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';
import { createStyles } from './theme';
import { SECTION_GAP, type ForegroundColor } from './tokens';

export interface ListSection<Item> {
  title: string;
  detail?: string;
  color?: ForegroundColor;
  items: readonly Item[];
}

interface SectionRow<Item> {
  section: ListSection<Item>;
  item: Item;
}

interface SectionListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
  header: ReactNode;
  /** Change it when all rows are replaced, e.g. by a filter, so that the first rows paint first. */
  contentKey?: string;
  firstFrameRowCount?: number;
  /** Empty sections are omitted. */
  sections: ListSection<Item>[];
  /** `hasPainted` is false for the first frame, in which a row can omit its costly parts. */
  renderItem: (item: Item, hasPainted: boolean) => ReactNode;
}

/** A page whose content is a virtualized list of titled cards. */
export function SectionListScreen<Item extends { id: string }>({
  contentKey = '',
  firstFrameRowCount = FIRST_FRAME_ROW_COUNT,
  sections,
  renderItem,
  ...screenProps
}: SectionListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const [paintedKey, setPaintedKey] = useState<string | null>(null);
  useEffect(() => runAfterPaint(() => setPaintedKey(contentKey)), [contentKey]);
  const hasPainted = paintedKey === contentKey;
  const rowLimit = hasPainted ? Infinity : firstFrameRowCount;
  const rows = sections.flatMap(section =>
    section.items.slice(0, rowLimit).map(item => ({ section, item })),
  );

  return (
    <ListScreen<SectionRow<Item>>
      {...screenProps}
      data={rows.slice(0, rowLimit)}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { section, item }, index }) => (
        <>
          {item === section.items[0] && (
            <Row wraps justify="space-between" style={[styles.title, index > 0 && styles.gap]}>
              <Text role="heading" variant="section" color={section.color}>
                {section.title}
              </Text>
              {section.detail ? <Text color="quiet">{section.detail}</Text> : null}
            </Row>
          )}
          <GroupedRow isFirst={item === section.items[0]} isLast={item === section.items.at(-1)}>
            {renderItem(item, hasPainted)}
          </GroupedRow>
        </>
      )}
    />
  );
}

const useStyles = createStyles(() => ({
  title: { paddingBottom: 10 },
  gap: { paddingTop: SECTION_GAP },
}));
