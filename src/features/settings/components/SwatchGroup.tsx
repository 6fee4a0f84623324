import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useRuntime } from '@/shared/runtime/RuntimeContext';

interface SwatchGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; gradient: readonly [string, string] }[];
  value: Value | null;
  columnCount: number;
  renderGlyph: (isSelected: boolean) => ReactNode;
  onChange: (value: Value) => void;
}

/** A single choice among gradient tiles. */
export function SwatchGroup<Value extends string>({
  label,
  options,
  value,
  columnCount,
  renderGlyph,
  onChange,
}: SwatchGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const { Gradient } = useRuntime().device;
  const widthPercent = 100 / (useIsLargeText() ? 2 : columnCount);

  return (
    <Section title={label}>
      <Card role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              hasHaptics
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, { width: `${widthPercent}%` }]}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <Gradient colors={option.gradient} style={styles.swatch}>
                  {renderGlyph(isSelected)}
                </Gradient>
              </View>
              <Text variant="label" color={isSelected ? 'accent' : 'soft'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, columnGap: 0, paddingHorizontal: 8 },
  option: { alignItems: 'center', gap: 4 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.largeCard },
  selectedRing: { borderColor: tones.accent.ink },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
  },
}));
