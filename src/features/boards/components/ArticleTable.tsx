import type { TextSpan } from '@nextbell/contract/article';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RowGroup } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { RichText } from './RichText';

const MIN_COLUMN_WIDTH = 112;
const BORDERS_WIDTH = 2;

/** Fills the page's width, and scrolls sideways if its columns do not fit. */
export function ArticleTable({ rows }: { rows: TextSpan[][][] }): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(0);
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    (availableWidth - BORDERS_WIDTH) / (rows[0]?.length ?? 1),
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <RowGroup>
        {rows.map((cells, rowIndex) => (
          <Row key={rowIndex} gap={0} align="flex-start">
            {cells.map((spans, columnIndex) => (
              <RichText
                key={columnIndex}
                spans={spans}
                style={{ width: columnWidth, padding: 12 }}
              />
            ))}
          </Row>
        ))}
      </RowGroup>
    </ScrollView>
  );
}
