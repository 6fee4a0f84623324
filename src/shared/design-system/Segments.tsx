import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenOpening } from '../runtime/ScreenOpening';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { createStyles } from './theme';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { Touchable } from './Touchable';

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const visibleOptions = useIsScreenOpening() ? [] : options;
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {visibleOptions.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="strong" color={isSelected ? 'main' : 'soft'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.field,
    backgroundColor: tones.neutral.tint,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.block,
  },
  selected: {
    backgroundColor: scheme === 'dark' ? colors.border : colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
