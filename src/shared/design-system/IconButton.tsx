import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { createStyles } from './theme';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS, type ForegroundColor } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ForegroundColor;
  /** Draws the round card used in page headers. */
  isRaised?: boolean;
}

export function IconButton({ icon, label, onPress, color, isRaised }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isRaised && styles.raised]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: CARD_SHADOW,
  },
}));
