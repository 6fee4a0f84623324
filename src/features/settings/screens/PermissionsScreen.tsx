import type { ReactNode } from 'react';
import type { PermissionState } from '@/device/personal';
import { Badge } from '@/shared/design-system/Badge';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import type { IconName } from '@/shared/design-system/Icon';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { SummaryCard } from '@/shared/design-system/SummaryCard';
import { runAction } from '@/shared/design-system/toast';
import type { Tone } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import {
  PERMISSION_IDS,
  usePermissionStates,
  type PermissionId,
} from '../data/usePermissionStates';

const TILE_BY_PERMISSION: Record<PermissionId, { icon: IconName; tone: Tone }> = {
  notifications: { icon: 'notifications-outline', tone: 'pink' },
  location: { icon: 'location-outline', tone: 'blue' },
  camera: { icon: 'camera-outline', tone: 'teal' },
  photos: { icon: 'images-outline', tone: 'purple' },
  calendar: { icon: 'calendar-outline', tone: 'orange' },
};

const TONE_BY_STATE: Record<PermissionState, Tone> = {
  granted: 'green',
  limited: 'yellow',
  denied: 'orange',
  undetermined: 'neutral',
  unavailable: 'neutral',
};

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().device;
  const { stateById, changePermission } = usePermissionStates();

  return (
    <Screen title={t('settings.permissions.title')}>
      <SummaryCard
        icon="shield-checkmark-outline"
        title={t('settings.permissions.summary', {
          grantedCount: Object.values(stateById).filter(state => state === 'granted').length,
          totalCount: PERMISSION_IDS.length,
        })}
        message={t('settings.permissions.hint')}
      />
      <Deferred>
        <RowGroup>
          {PERMISSION_IDS.map(id => {
            const state = stateById[id];
            return (
              <ListRow
                key={id}
                {...TILE_BY_PERMISSION[id]}
                title={t(`settings.permissions.${id}.title`)}
                subtitle={t(`settings.permissions.${id}.reason`)}
                trailing={
                  state && (
                    <Badge
                      tone={TONE_BY_STATE[state]}
                      label={t(`settings.permissions.states.${state}`)}
                    />
                  )
                }
                onPress={() => runAction(changePermission(id))}
              />
            );
          })}
        </RowGroup>
        <Button
          variant="secondary"
          icon="settings-outline"
          label={t('common.openSettings')}
          onPress={() => runAction(system.openAppSettings())}
        />
      </Deferred>
    </Screen>
  );
}
