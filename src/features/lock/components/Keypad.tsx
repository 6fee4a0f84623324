import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { CARD_SHADOW, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';

const KEY_SIZE = 74;
const COMPACT_KEY_SIZE = 60;
const MAX_COMPACT_WINDOW_HEIGHT = 700;
const COLUMN_GAP = 24;

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  isDisabled: boolean;
  /** Shown to the left of 0. */
  extraKey?: IconKey;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ isDisabled, extraKey, onDigit, onDelete }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size =
    useWindowDimensions().height > MAX_COMPACT_WINDOW_HEIGHT ? KEY_SIZE : COMPACT_KEY_SIZE;
  const keyStyle = [styles.key, { width: size, height: size }];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        hasHaptics
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="display" style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  function renderIconKey({ icon, label, onPress }: IconKey): ReactNode {
    return (
      <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={keyStyle}>
        <Icon name={icon} size={28} />
      </Touchable>
    );
  }

  return (
    <View
      style={[styles.grid, { width: 3 * size + 2 * COLUMN_GAP }, isDisabled && styles.disabled]}
    >
      {Array.from('123456789', renderDigitKey)}
      {extraKey ? renderIconKey(extraKey) : <View style={keyStyle} />}
      {renderDigitKey('0')}
      {renderIconKey({
        icon: 'backspace-outline',
        label: t('lock.deleteDigit'),
        onPress: onDelete,
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 14 },
  disabled: { opacity: 0.35 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  digitKey: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  digit: { fontWeight: '500' },
}));
