import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { createStyles } from './theme';
import { PAGE_MARGIN, RADIUS, RAISED_SHADOW } from './tokens';
import { Touchable } from './Touchable';

const SIZE = 56;
/** The height that content and toasts must leave free above the bottom inset. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + PAGE_MARGIN;

export interface FloatingAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function FloatingButton({
  icon,
  label,
  onPress,
  bottomInset,
}: FloatingAction & { bottomInset: number }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hasHaptics
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + PAGE_MARGIN }]}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    position: 'absolute',
    right: PAGE_MARGIN,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: tones.accent.ink,
    boxShadow: RAISED_SHADOW,
  },
}));
