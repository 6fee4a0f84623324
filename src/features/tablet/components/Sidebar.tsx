import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { useWindowLayout } from '@/shared/design-system/useWindowLayout';
import { DropTarget } from '@/shared/drag-drop/DropTarget';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, TAB_IDS, type DestinationId } from '@/shared/navigation/destinations';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { setPinned, usePinIds } from '../data/pins';
import { useOpenSection } from '../data/useOpenSection';
import { PinsSheet } from './PinsSheet';
import { ShortcutsSheet } from './ShortcutsSheet';
import { SidebarItem } from './SidebarItem';

interface SidebarProps {
  tabName: string;
  /** The name of the route directly above the tabs. */
  pushedName: string | undefined;
}

export function Sidebar({ tabName, pushedName }: SidebarProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const styles = useStyles();
  const { isRail } = useWindowLayout();
  const pinIds = usePinIds();
  const openSection = useOpenSection();
  const [openSheet, setOpenSheet] = useState<'pins' | 'shortcuts' | null>(null);
  const selectedName = pinIds.find(id => id === pushedName) ?? tabName;

  function renderDestination(id: DestinationId): ReactNode {
    const { icon, tab, titleKey } = destinations[id];
    const isSelected = id === selectedName;
    return (
      <SidebarItem
        key={id}
        role={tab ? 'tab' : 'button'}
        icon={isSelected && tab ? tab.selectedIcon : icon}
        label={t(titleKey)}
        isSelected={isSelected}
        onPress={() => openSection(id)}
      />
    );
  }

  return (
    // The stack's own provider does not reach the sidebar.
    <SafeAreaProvider>
      <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.flexible}>
        <DropTarget
          role="navigation"
          kind="destination"
          onDrop={id => runAction(setPinned(runtime, id, true))}
          style={styles.target}
        >
          <ScrollView contentContainerStyle={[styles.content, !isRail && styles.wideContent]}>
            {!isRail && (
              <Text variant="wordmark" maxFontSizeMultiplier={1} style={styles.wordmark}>
                {t('common.appName')}
              </Text>
            )}
            <View role="tablist">{TAB_IDS.map(renderDestination)}</View>
            {isRail ? (
              <View style={styles.divider} />
            ) : (
              <Text variant="label" color="quiet" style={styles.pinsTitle}>
                {t('tablet.pins.title')}
              </Text>
            )}
            {pinIds.map(renderDestination)}
            <View style={styles.footer}>
              <SidebarItem
                icon="add-circle-outline"
                label={t('tablet.pins.edit')}
                onPress={() => setOpenSheet('pins')}
              />
              <SidebarItem
                icon="keypad-outline"
                label={t('tablet.shortcuts')}
                onPress={() => setOpenSheet('shortcuts')}
              />
            </View>
          </ScrollView>
        </DropTarget>
      </SafeAreaView>
      {openSheet === 'pins' && <PinsSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'shortcuts' && <ShortcutsSheet onClose={() => setOpenSheet(null)} />}
    </SafeAreaProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  target: { flex: 1, margin: 4 },
  content: { flexGrow: 1, paddingHorizontal: 2, paddingVertical: 12 },
  wideContent: { paddingHorizontal: 8 },
  wordmark: { paddingHorizontal: 12, paddingBottom: 20 },
  pinsTitle: { paddingHorizontal: 12, paddingTop: 20, paddingBottom: 4 },
  divider: { height: 1, margin: 12, backgroundColor: colors.line },
  footer: { marginTop: 'auto', paddingTop: 20 },
}));
