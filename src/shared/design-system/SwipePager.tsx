import { useRef, useState, type ReactNode } from 'react';
import { Animated, View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { createStyles } from './theme';

const START_DISTANCE = 16;
const PAGE_DISTANCE = 56;
/** The page follows the finger at this fraction of its movement. */
const DRAG_RATIO = 0.3;

interface SwipePagerProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  /** Undefined on the first page. */
  onPrevious: (() => void) | undefined;
  /** Undefined on the last page. */
  onNext: (() => void) | undefined;
  /** Shows a link back to today's page. */
  onToday: (() => void) | undefined;
  children: ReactNode;
}

function PageButton({
  icon,
  label,
  onPress,
}: {
  icon: 'chevron-back' | 'chevron-forward';
  label: string;
  onPress: (() => void) | undefined;
}): ReactNode {
  const styles = useStyles();
  // The spacer keeps the other button in position.
  return onPress ? (
    <IconButton icon={icon} label={label} onPress={onPress} />
  ) : (
    <View style={styles.spacer} />
  );
}

/** One page of dates, turned by a horizontal swipe or by the buttons beside its title. */
export function SwipePager({
  title,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  onToday,
  children,
}: SwipePagerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  // Not a PanResponder, which would forget a swipe in progress whenever the callbacks change.
  const touchStartRef = useRef({ x: 0, y: 0 });

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchStartRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function getDeltaX({ nativeEvent }: GestureResponderEvent): number {
    return nativeEvent.pageX - touchStartRef.current.x;
  }

  function isHorizontalSwipe(event: GestureResponderEvent): boolean {
    const deltaY = event.nativeEvent.pageY - touchStartRef.current.y;
    return Math.abs(getDeltaX(event)) > Math.max(START_DISTANCE, 2 * Math.abs(deltaY));
  }

  function settlePage(): void {
    Animated.timing(translateX, { toValue: 0, duration: 160, useNativeDriver: true }).start();
  }

  function finishSwipe(event: GestureResponderEvent): void {
    const deltaX = getDeltaX(event);
    const turnPage = deltaX > 0 ? onPrevious : onNext;
    if (turnPage && Math.abs(deltaX) > PAGE_DISTANCE) {
      turnPage();
      // The new page enters from the opposite side.
      translateX.setValue(-deltaX * DRAG_RATIO);
    }
    settlePage();
  }

  return (
    <View>
      <Row gap={0} style={styles.header}>
        <Text role="heading" aria-live="polite" variant="section" style={styles.title}>
          {title}
        </Text>
        {onToday && <Button variant="link" label={t('format.today')} onPress={onToday} />}
        <PageButton icon="chevron-back" label={previousLabel} onPress={onPrevious} />
        <PageButton icon="chevron-forward" label={nextLabel} onPress={onNext} />
      </Row>
      <Animated.View
        onStartShouldSetResponderCapture={recordTouchStart}
        onMoveShouldSetResponderCapture={isHorizontalSwipe}
        onResponderMove={event => translateX.setValue(getDeltaX(event) * DRAG_RATIO)}
        onResponderRelease={finishSwipe}
        onResponderTerminate={settlePage}
        style={[styles.page, { transform: [{ translateX }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  // Keeps the 44-point targets without adding to the gap above.
  header: { minHeight: 44, marginTop: -10, marginRight: -8 },
  title: { flex: 1 },
  spacer: { width: 44 },
  page: { gap: 12, userSelect: 'none' },
}));
