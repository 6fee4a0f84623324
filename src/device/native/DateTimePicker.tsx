import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from '@/shared/design-system/Chip';
import { useTheme } from '@/shared/design-system/theme';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DateTimePickerProps } from '../types';

export function DateTimePicker({
  mode,
  label,
  value,
  displayValue,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const theme = useTheme();
  // The picker edits wall-clock fields, so parsing and formatting in the phone's zone cancel out.
  const pickerProps = {
    mode,
    value: parseISO(mode === 'date' ? value : `2001-01-15T${value}`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };

  if (Platform.OS === 'android') {
    return (
      <Chip
        label={displayValue}
        accessibilityLabel={`${label}, ${displayValue}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <SystemPicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={theme.tones.accent.ink}
      locale={i18n.language}
      themeVariant={theme.scheme}
    />
  );
}
