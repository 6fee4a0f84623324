import { useState, type ReactNode } from 'react';
import type { ChoiceProps } from './Chip';
import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import { Touchable } from './Touchable';

/** The current value with a caret, for a page header. Opens a `ChoiceSheet`. */
export function ChoiceLink<Value>(choice: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(true)} style={styles.link}>
        <Text color="soft" numberOfLines={1} style={styles.label}>
          {choice.options.find(option => option.value === choice.value)?.label}
        </Text>
        <Icon name="caret-down" size={12} />
      </Touchable>
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(() => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 10,
  },
  label: { flexShrink: 1 },
}));
