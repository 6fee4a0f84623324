import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/design-system/Icon';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MAX_CONTENT_WIDTH } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, TAB_IDS } from '@/shared/navigation/destinations';

/** Five labels must fit side by side on a 320-point screen. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(name: string, routeKey: string | undefined): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_IDS.map((id, index) => {
          const { icon, tab, titleKey } = destinations[id];
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isSelected}
              hasHaptics
              style={styles.tab}
              onPress={() => selectTab(id, state.routes[index]?.key)}
            >
              <Icon name={isSelected && tab ? tab.selectedIcon : icon} size={24} color={color} />
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
