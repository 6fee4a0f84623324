import type { ReactNode } from 'react';
import { Icon } from '@/shared/design-system/Icon';
import { Screen } from '@/shared/design-system/Screen';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { runAction } from '@/shared/design-system/toast';
import { THEME_COLORS, THEME_GRADIENTS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { preferencesRecord } from '@/shared/preferences';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { AppIconPicker } from '../components/AppIconPicker';
import { SwatchGroup } from '../components/SwatchGroup';

export function ThemeScreen(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const preferences = useRecord(preferencesRecord);

  return (
    <Screen title={t('settings.theme.title')}>
      <SummaryCard
        icon="color-palette-outline"
        title={t(`settings.theme.colors.${preferences.themeColor}`)}
        message={t('auth.tagline')}
      />
      <Deferred>
        <SwatchGroup
          label={t('settings.theme.color')}
          options={THEME_COLORS.map(value => ({
            value,
            label: t(`settings.theme.colors.${value}`),
            gradient: THEME_GRADIENTS[value],
          }))}
          value={preferences.themeColor}
          columnCount={3}
          renderGlyph={isSelected =>
            isSelected && <Icon name="checkmark" size={26} color="onGradient" />
          }
          onChange={themeColor => runAction(records.patch(preferencesRecord, { themeColor }))}
        />
        <AppIconPicker />
      </Deferred>
    </Screen>
  );
}
