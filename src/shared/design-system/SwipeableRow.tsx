import { useRef, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRuntime } from '../runtime/RuntimeContext';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import type { Tone } from './tokens';

const TRIGGER_DISTANCE = 80;

export interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  /** Triggered by a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Triggered by a swipe to the left. */
  trailingAction?: SwipeAction;
  /** Disable buttons while `isDragging`, so that releasing a swipe does not also press one. */
  children: ReactNode | ((isDragging: boolean) => ReactNode);
}

/** Has no background at rest, where it would tint a card's rounded corners. */
function ActionPanel({
  label,
  icon,
  tone,
  isVisible,
}: SwipeAction & { isVisible: boolean }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].ink;
  return (
    <Row aria-hidden gap={6} style={[styles.panel, isVisible && { backgroundColor }]}>
      <Icon name={icon} color="onAccent" />
      <Text variant="strong" color="onAccent">
        {label}
      </Text>
    </Row>
  );
}

/** Runs an action when it is swiped and released. Offer each action through a button as well. */
export function SwipeableRow({
  leadingAction,
  trailingAction,
  children,
}: SwipeableRowProps): ReactNode {
  const { system } = useRuntime().device;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isDragging, setIsDragging] = useState(false);

  /** Waits a frame, because the release is reported before the press that it would cause. */
  function endDrag(): void {
    requestAnimationFrame(() => setIsDragging(false));
  }

  function triggerAction(direction: SwipeDirection): void {
    endDrag();
    system.playHaptic();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction)?.onTrigger();
    // The row stays if the action fails, and a virtualized list reuses it if the action succeeds.
    swipeableRef.current?.reset();
  }

  return (
    <GestureHandlerRootView style={styles.surface}>
      <Swipeable
        ref={swipeableRef}
        leftThreshold={TRIGGER_DISTANCE}
        rightThreshold={TRIGGER_DISTANCE}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={
          leadingAction && (() => <ActionPanel {...leadingAction} isVisible={isDragging} />)
        }
        renderRightActions={
          trailingAction && (() => <ActionPanel {...trailingAction} isVisible={isDragging} />)
        }
        onSwipeableOpenStartDrag={() => setIsDragging(true)}
        onSwipeableWillClose={endDrag}
        onSwipeableWillOpen={triggerAction}
        childrenContainerStyle={styles.surface}
      >
        {typeof children === 'function' ? children(isDragging) : children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { backgroundColor: colors.card },
  panel: { minWidth: TRIGGER_DISTANCE + 16, paddingHorizontal: 16 },
}));
