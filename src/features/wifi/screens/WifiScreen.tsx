import { useState, type ReactNode } from 'react';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { Guides } from '../components/Guides';
import { NetworkCard } from '../components/NetworkCard';

export function WifiScreen(): ReactNode {
  const { t } = useTranslation();
  const { links, places } = useRuntime().campusData;
  const openUrl = useOpenUrl();
  const [networkIndex, setNetworkIndex] = useState(0);
  const network = places.wifiNetworks[networkIndex];

  return (
    <Screen title={t('wifi.title')}>
      <Column gap={12}>
        {places.wifiNetworks.length > 1 && (
          <ChipGroup
            label={t('wifi.network')}
            options={places.wifiNetworks.map(({ ssid }, value) => ({ value, label: ssid }))}
            value={networkIndex}
            onChange={setNetworkIndex}
          />
        )}
        {network ? (
          <NetworkCard key={network.ssid} network={network} />
        ) : (
          <EmptyState
            icon="wifi"
            title={t('wifi.noNetwork.title')}
            message={t('wifi.noNetwork.message')}
            action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(links.website) }}
          />
        )}
      </Column>
      <Deferred>
        <Guides />
      </Deferred>
    </Screen>
  );
}
