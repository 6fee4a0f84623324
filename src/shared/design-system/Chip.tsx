import { memo, useCallback, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Reserved } from './Reserved';
import { Text } from './Text';
import { createStyles } from './theme';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS } from './tokens';
import { Touchable } from './Touchable';

/** Fits the narrowest phone. */
const ALWAYS_VISIBLE_WIDTH = 300;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  role = 'button',
  isSelected,
  onLayout,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'soft';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onLayout={onLayout}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="strong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that scrolls to the edges of the page. */
export function ChipRow(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  return (
    <Reserved height={MIN_TOUCH_SIZE}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.group}
        contentContainerStyle={styles.groupContent}
        {...props}
      />
    </Reserved>
  );
}

function RadioChip<Value>({
  value,
  onChange,
  ...chipProps
}: Pick<ChipProps, 'label' | 'isSelected' | 'onLayout'> &
  Pick<ChoiceProps<Value>, 'value' | 'onChange'>): ReactNode {
  return <Chip role="radio" {...chipProps} onPress={() => onChange(value)} />;
}

// `memo` drops the type parameter.
const MemoizedRadioChip = memo(RadioChip) as typeof RadioChip;

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [initialIndex] = useState(() => options.findIndex(option => option.value === value));
  // A tapped chip is visible, but the initial one can lie beyond the edge of the screen.
  const revealChip = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const x = layout.x + layout.width - ALWAYS_VISIBLE_WIDTH;
    if (x > 0) scrollRef.current?.scrollTo({ x, animated: false });
  }, []);

  return (
    <ChipRow ref={scrollRef} role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <MemoizedRadioChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          value={option.value}
          onChange={onChange}
          onLayout={index > 0 && index === initialIndex ? revealChip : undefined}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles(({ tones }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.neutral.tint,
  },
  selected: { backgroundColor: tones.accent.ink },
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  groupContent: { gap: 8, paddingHorizontal: PAGE_MARGIN },
}));
