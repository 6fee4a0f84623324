import { useEffect, useState, type ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { APP_ICONS, type AppIconName } from '@/device/personal';
import { Footnote } from '@/shared/design-system/Footnote';
import { Icon } from '@/shared/design-system/Icon';
import { Column } from '@/shared/design-system/Layout';
import { runAction } from '@/shared/design-system/toast';
import { APP_ICON_GRADIENTS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { SwatchGroup } from './SwatchGroup';

const BELL_STYLE: ViewStyle = { transform: [{ rotate: '-18deg' }] };

export function AppIconPicker(): ReactNode {
  const { t } = useTranslation();
  const { appIcon } = useRuntime().device;
  const [currentName, setCurrentName] = useState<AppIconName | null>(null);

  useEffect(() => runAction(appIcon.getName().then(setCurrentName)), [appIcon]);

  async function changeIcon(name: AppIconName): Promise<void> {
    // Both platforms reject the icon that is already in use.
    if (name === currentName) return;
    await appIcon.setName(name);
    setCurrentName(name);
  }

  return (
    <Column gap={10}>
      <SwatchGroup
        label={t('settings.theme.icon')}
        options={APP_ICONS.map(value => ({
          value,
          label: t(`settings.theme.icons.${value}`),
          gradient: APP_ICON_GRADIENTS[value],
        }))}
        value={currentName}
        columnCount={4}
        renderGlyph={() => (
          <View style={BELL_STYLE}>
            <Icon name="notifications" size={32} color="onGradient" />
          </View>
        )}
        onChange={name => runAction(changeIcon(name))}
      />
      {Platform.OS === 'android' && <Footnote>{t('settings.theme.iconRestart')}</Footnote>}
    </Column>
  );
}
