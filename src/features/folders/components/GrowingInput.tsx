import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '@/shared/design-system/theme';

/** `value` and `maxLength` are omitted: both interrupt composition on Zhuyin and Pinyin keyboards. */
interface GrowingInputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  label: string;
  /** Read only when the input mounts. */
  initialText: string;
}

/** A borderless input that grows with its text, so that the page scrolls instead of the input. */
export function GrowingInput({
  label,
  initialText,
  style,
  ...props
}: GrowingInputProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [defaultValue] = useState(initialText);
  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      defaultValue={defaultValue}
      keyboardAppearance={theme.scheme}
      placeholderTextColor={theme.text.quiet}
      cursorColor={theme.tones.accent.ink}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ text }) => ({
  input: { padding: 0, fontSize: 16, lineHeight: 24, color: text.main, textAlignVertical: 'top' },
}));
