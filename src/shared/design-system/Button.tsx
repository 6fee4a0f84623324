import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, resolveColor, useTheme } from './theme';
import { MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const FOREGROUND_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'red',
  link: 'accent',
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  icon?: IconName;
}

export function Button({
  label,
  onPress,
  isBusy = false,
  variant = 'primary',
  icon,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const color = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      hasHaptics={variant === 'primary'}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={resolveColor(theme, color)} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={variant === 'primary' ? 'section' : 'strong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => {
  const filled = { paddingHorizontal: 16, paddingVertical: 8, borderRadius: RADIUS.field };
  return {
    button: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
    },
    label: { flexShrink: 1 },
    primary: {
      ...filled,
      minHeight: 54,
      borderRadius: RADIUS.card,
      backgroundColor: tones.accent.ink,
    },
    secondary: { ...filled, backgroundColor: tones.accent.tint },
    danger: { ...filled, minHeight: 48, backgroundColor: tones.red.tint },
    link: {},
  };
});
