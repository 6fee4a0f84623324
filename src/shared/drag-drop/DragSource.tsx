import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRuntime } from '../runtime/RuntimeContext';
import { cancelDrag, dropItem, moveDrag, startDrag, type DragItem } from './dragStore';

const LONG_PRESS_MS = 300;
/** Replaces the root view's default of `flex: 1`. */
const ROOT_STYLE: ViewStyle = { flexGrow: 0 };
const LIFTED_STYLE: ViewStyle = { opacity: 0.4 };

export interface DragSourceProps {
  item: DragItem;
  /** Disable buttons while `isDragging`, so that a drop does not also press one. */
  children: (isDragging: boolean) => ReactNode;
}

export function DragSource({ item, children }: DragSourceProps): ReactNode {
  const { system } = useRuntime().device;
  const [isDragging, setIsDragging] = useState(false);
  // A source that unmounts during its drag receives no end event.
  useEffect(() => (isDragging ? cancelDrag : undefined), [isDragging]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ absoluteX, absoluteY }) => {
      system.playHaptic();
      setIsDragging(true);
      startDrag(item, { x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => moveDrag({ x: absoluteX, y: absoluteY }))
    .onEnd((_event, isReleased) => {
      if (isReleased) dropItem();
      else cancelDrag();
      // The release is reported before the press that it would cause.
      requestAnimationFrame(() => setIsDragging(false));
    });

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={isDragging && LIFTED_STYLE}>
          {children(isDragging)}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
