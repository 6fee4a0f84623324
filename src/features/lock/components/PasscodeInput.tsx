import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Keypad, type IconKey } from './Keypad';

interface PasscodeInputProps {
  title: string;
  hint?: string;
  errorMessage?: string;
  value: string;
  /** The number of dots shown before anything is typed. */
  minLength: number;
  isDisabled?: boolean;
  extraKey?: IconKey;
  onChange: (value: string) => void;
  /** A button below the keypad. */
  children?: ReactNode;
}

export function PasscodeInput({
  title,
  hint,
  errorMessage,
  value,
  minLength,
  isDisabled = false,
  extraKey,
  onChange,
  children,
}: PasscodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap={16} style={styles.page}>
      <IconTile
        size="large"
        icon={isDisabled ? 'hourglass-outline' : 'lock-closed-outline'}
        tone={isDisabled ? 'red' : 'accent'}
      />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={t('lock.digitCount', { digitCount: value.length })}
        gap={16}
      >
        {Array.from({ length: Math.max(minLength, value.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < value.length && styles.filledDot]} />
        ))}
      </Row>
      <Column justify="center" style={styles.message}>
        {errorMessage ? (
          <Text
            role="alert"
            aria-live="polite"
            variant="strong"
            color="red"
            align="center"
            isTabular
          >
            {errorMessage}
          </Text>
        ) : (
          <Text color="quiet" align="center">
            {hint}
          </Text>
        )}
      </Column>
      <Keypad
        isDisabled={isDisabled}
        extraKey={extraKey}
        onDigit={digit => onChange(value + digit)}
        onDelete={() => onChange(value.slice(0, -1))}
      />
      <Column justify="center" style={styles.footer}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ text, tones }) => ({
  page: { flexGrow: 1 },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderColor: text.quiet,
    borderRadius: RADIUS.pill,
  },
  filledDot: { borderColor: tones.accent.ink, backgroundColor: tones.accent.ink },
  // Both reserve their height, so that the keys do not move while typing.
  message: { minHeight: 40 },
  footer: { minWidth: 228, minHeight: 52 },
}));
