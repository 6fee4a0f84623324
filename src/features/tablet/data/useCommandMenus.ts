import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { CommandMenu, KeyCommand } from '@/device/keyboard';
import { refreshActiveQueries } from '@/shared/api/queryClient';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, TAB_IDS, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { usePinIds } from './pins';
import { useOpenSection } from './useOpenSection';

const DIGIT_KEY_COUNT = 9;

export function useCommandMenus(): CommandMenu[] {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const navigate = useNavigate();
  const openSection = useOpenSection();
  const pinIds = usePinIds();

  return useMemo(() => {
    function createOpenCommand(key: string, id: DestinationId): KeyCommand {
      return { key, title: t(destinations[id].titleKey), onTrigger: () => navigate(id) };
    }

    function goBack(): void {
      if (navigation.canGoBack()) navigation.goBack();
    }

    const sectionCommands = [...TAB_IDS, ...pinIds].slice(0, DIGIT_KEY_COUNT).map((id, index) => ({
      key: String(index + 1),
      title: t(destinations[id].titleKey),
      onTrigger: () => openSection(id),
    }));
    return [
      {
        title: t('tablet.menus.actions'),
        commands: [
          createOpenCommand('n', 'taskForm'),
          createOpenCommand('k', 'search'),
          {
            key: 'r',
            title: t('tablet.menus.refresh'),
            onTrigger: () => void refreshActiveQueries(runtime),
          },
          createOpenCommand(',', 'settings'),
        ],
      },
      {
        title: t('tablet.menus.go'),
        commands: [{ key: '[', title: t('common.back'), onTrigger: goBack }, ...sectionCommands],
      },
    ];
  }, [t, runtime, navigation, navigate, openSection, pinIds]);
}
