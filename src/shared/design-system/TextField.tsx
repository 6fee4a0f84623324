import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS } from './tokens';

const INPUT_HEIGHT = 50;
/** Of a field without a visible label, with its border. */
export const FIELD_HEIGHT = INPUT_HEIGHT + 2;

/** `value` and `maxLength` are omitted: both interrupt composition on Zhuyin and Pinyin keyboards. */
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength' | 'style'> {
  label: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="red">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(inputProps.autoFocus ?? false);

  return (
    <Column gap={8}>
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      <Row
        gap={10}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color="quiet" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={theme.scheme}
          placeholderTextColor={theme.text.quiet}
          cursorColor={theme.tones.accent.ink}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors, text, tones }) => ({
  frame: {
    paddingLeft: 14,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.accent.ink, boxShadow: `0 0 0 1px ${tones.accent.ink}` },
  invalid: { borderColor: tones.red.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    padding: 0,
    fontSize: 16,
    color: text.main,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
}));
