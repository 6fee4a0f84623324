import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps, GradientProps } from '@/device/types';
import { Text } from '@/shared/design-system/Text';
import { useTheme } from '@/shared/design-system/theme';

const HIDDEN_INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export function Gradient({ colors, style, children }: GradientProps): ReactNode {
  const background = {
    backgroundColor: colors[0],
    backgroundImage: `linear-gradient(to bottom right, ${colors.join()})`,
  };
  return <View style={[style, background]}>{children}</View>;
}

/** The browser's own picker, behind a label in the app's language. */
export function DateTimePicker({
  mode,
  label,
  value,
  displayValue,
  onChange,
}: DateTimePickerProps): ReactNode {
  const backgroundColor = useTheme().tones.neutral.tint;
  return (
    <View style={{ paddingHorizontal: 16, paddingVertical: 8, borderRadius: 999, backgroundColor }}>
      <Text variant="strong" color="soft">
        {displayValue}
      </Text>
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={HIDDEN_INPUT_STYLE}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value) onChange(target.value);
        }}
      />
    </View>
  );
}
