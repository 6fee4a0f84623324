import type { ReactNode } from 'react';
import { IconTile } from '../design-system/IconTile';
import { Row } from '../design-system/Layout';
import { Text } from '../design-system/Text';
import { createStyles } from '../design-system/theme';
import { RADIUS, RAISED_SHADOW } from '../design-system/tokens';
import { useDragStore } from './dragStore';

const WIDTH = 200;
/** Keeps the card above the finger, and the target under it visible. */
const VERTICAL_OFFSET = 84;

/** The card that follows the finger. Its parent must fill the window. */
export function DragPreview(): ReactNode {
  const styles = useStyles();
  const { item, position } = useDragStore();
  if (!item) return null;

  const transform = [
    { translateX: Math.max(position.x - WIDTH / 2, 0) },
    { translateY: position.y - VERTICAL_OFFSET },
  ];
  return (
    <Row aria-hidden style={[styles.card, { transform }]}>
      <IconTile icon={item.icon} tone={item.tone} />
      <Text variant="strong" numberOfLines={1} style={styles.label}>
        {item.label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    padding: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'none',
  },
  label: { flex: 1 },
}));
