import type { ReactNode } from 'react';
import { Icon } from '@/shared/design-system/Icon';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { SYNC_LIMITS, type ChecklistItem } from '@/shared/sync';
import { GrowingInput } from './GrowingInput';
import { LengthError } from './LengthError';

interface ChecklistRowProps {
  item: ChecklistItem;
  /** Starts at 1. */
  position: number;
  autoFocus: boolean;
  onChange: (fields: Partial<ChecklistItem>) => void;
  onSubmit: () => void;
  onRemove: () => void;
}

export function ChecklistRow({
  item: { text, done },
  position,
  autoFocus,
  onChange,
  onSubmit,
  onRemove,
}: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('folders.editor.item', { position });

  return (
    <Row gap={2} align="flex-start" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={text.trim() || label}
        aria-checked={done}
        hasHaptics
        onPress={() => onChange({ done: !done })}
        style={styles.checkbox}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={done ? 'accent' : 'quiet'}
        />
      </Touchable>
      <Column isFlexible>
        <GrowingInput
          label={label}
          initialText={text}
          autoFocus={autoFocus}
          returnKeyType="next"
          submitBehavior="submit"
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web lacks submitBehavior.
          blurOnSubmit
          onChangeText={nextText => onChange({ text: nextText })}
          onSubmitEditing={onSubmit}
          style={[styles.input, done && styles.done]}
        />
        <LengthError text={text} maxLength={SYNC_LIMITS.checklistTextLength} />
      </Column>
      <IconButton
        icon="close"
        color="quiet"
        label={t('folders.editor.removeItem', { position })}
        onPress={onRemove}
      />
    </Row>
  );
}

const useStyles = createStyles(({ text }) => ({
  row: { paddingVertical: 4, paddingLeft: 12, paddingRight: 4 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { paddingTop: 10, paddingBottom: 10 },
  done: { color: text.quiet, textDecorationLine: 'line-through' },
}));
