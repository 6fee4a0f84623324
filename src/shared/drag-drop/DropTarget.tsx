import { useEffect, useEffectEvent, useId, useRef, type ComponentRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../design-system/theme';
import { RADIUS } from '../design-system/tokens';
import { registerDropTarget, useDragStore, type DragItem } from './dragStore';

/** Appended to a hex color, so that the content shows through the highlight. */
const HIGHLIGHT_ALPHA = '1F';

interface DropTargetProps extends ViewProps {
  kind: DragItem['kind'];
  onDrop: (itemId: string) => void;
  radius?: number;
}

/** Outlined while an item of its `kind` is dragged. Offer the same action through a button as well. */
export function DropTarget({
  kind,
  onDrop,
  radius = RADIUS.card,
  children,
  ...viewProps
}: DropTargetProps): ReactNode {
  const styles = useStyles();
  const targetId = useId();
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const isAccepting = useDragStore(state => state.item?.kind === kind);
  const isHovered = useDragStore(state => state.hoveredTargetId === targetId);
  const handleDrop = useEffectEvent(onDrop);

  useEffect(
    () =>
      registerDropTarget(targetId, {
        kind,
        measureFrame: onMeasured =>
          viewRef.current?.measureInWindow((x, y, width, height) =>
            onMeasured({ x, y, width, height }),
          ),
        onDrop: itemId => handleDrop(itemId),
      }),
    [targetId, kind],
  );

  return (
    <View ref={viewRef} collapsable={false} {...viewProps}>
      {children}
      {isAccepting && (
        <View style={[styles.outline, { borderRadius: radius }, isHovered && styles.hovered]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.accent.ink,
    pointerEvents: 'none',
  },
  hovered: {
    borderWidth: 2,
    borderStyle: 'solid',
    backgroundColor: `${tones.accent.ink}${HIGHLIGHT_ALPHA}`,
  },
}));
