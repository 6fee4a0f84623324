import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/shared/design-system/Icon';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';

/** The sidebar's width does not grow with the text size. */
const MAX_LABEL_SCALE = { rail: 1.15, sidebar: 1.6 };

interface SidebarItemProps {
  icon: IconName;
  label: string;
  role?: 'tab' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

export function SidebarItem({
  icon,
  label,
  role = 'button',
  isSelected,
  onPress,
}: SidebarItemProps): ReactNode {
  const styles = useStyles();
  const { isRail } = useWindowLayout();
  const color = isSelected ? 'accent' : 'soft';
  return (
    <Touchable
      role={role}
      // ARIA allows `aria-selected` on a tab only, but the phones' screen readers read it on any control.
      aria-selected={role === 'tab' ? isSelected : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[isRail ? styles.railItem : styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} size={isRail ? 22 : 20} color={color} />
      <Text
        variant={isRail ? 'micro' : 'strong'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_SCALE[isRail ? 'rail' : 'sidebar']}
        style={isRail ? styles.railLabel : styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  item: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
  },
  railItem: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: tones.accent.tint },
  label: { flex: 1 },
  railLabel: { alignSelf: 'stretch', textAlign: 'center' },
}));
