import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import type { Hint } from '../model/classHints';

interface HintRowProps {
  hint: Hint;
  onOpen: (target: NonNullable<Hint['target']>) => void;
}

export function HintRow({
  hint: { icon, text, isWarning, target },
  onOpen,
}: HintRowProps): ReactNode {
  const styles = useStyles();
  const color = isWarning ? 'orange' : 'onGradient';
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <Text color={color} style={styles.text}>
        {text}
      </Text>
    </>
  );

  if (!target) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={() => onOpen(target)}
      style={[styles.row, isWarning ? styles.warning : styles.link]}
    >
      {content}
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // Keeps the 44-point target without making the card taller.
  link: { paddingVertical: 12, marginVertical: -12 },
  warning: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    backgroundColor: tones.orange.tint,
  },
  text: { flex: 1, fontWeight: '500' },
}));
