import type { EnterpriseNetwork } from '@nextbell/contract/campus/places';
import { useState, type ReactNode } from 'react';
import type { WifiSetupResult } from '@/device/places';
import { accountRecord } from '@/shared/api/account';
import { loadCredentials } from '@/shared/api/credentials';
import { useSubmission } from '@/shared/api/useSubmission';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { buildUsername, buildWifiProfile } from '../model/wifiProfile';
import { PasswordSheet } from './PasswordSheet';

const METHOD_NAMES = { peap: 'PEAP', ttls: 'TTLS', mschapv2: 'MSCHAPv2', pap: 'PAP' };

export function NetworkCard({ network }: { network: EnterpriseNetwork }): ReactNode {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const studentId = useRecord(accountRecord)?.studentId ?? '';
  const { isBusy, errorCode, submit } = useSubmission();
  const [result, setResult] = useState<WifiSetupResult | null>(null);
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const outcome = errorCode ? 'failed' : result;

  async function saveNetwork(password: string): Promise<void> {
    setResult(await device.saveWifiProfile(buildWifiProfile(network, studentId, password)));
  }

  async function startSetup(): Promise<void> {
    const credentials = network.usesSisPassword ? await loadCredentials(device.secureStore) : null;
    if (credentials?.password) await saveNetwork(credentials.password);
    else setIsPasswordSheetOpen(true);
  }

  return (
    <Column gap={12}>
      <GradientCard>
        <Row gap={12}>
          <Icon name="wifi" size={32} color="onGradient" />
          <Column isFlexible>
            <Text variant="title" color="onGradient">
              {network.ssid}
            </Text>
            <Text color="onGradientSoft">
              {joinDetails(METHOD_NAMES[network.eapMethod], METHOD_NAMES[network.innerMethod])}
            </Text>
          </Column>
        </Row>
        <GradientStats
          stats={[{ label: t('wifi.username'), value: buildUsername(network, studentId) }]}
        />
        <Row>
          <Icon name="shield-checkmark-outline" size={18} color="onGradient" />
          <Column isFlexible>
            <Text color="onGradient">{t('wifi.serverCheck', { server: network.serverName })}</Text>
          </Column>
        </Row>
      </GradientCard>
      {outcome && !isBusy && (
        <Banner
          tone={outcome === 'saved' ? 'green' : 'orange'}
          icon={outcome === 'saved' ? 'checkmark-circle-outline' : undefined}
          title={t(`wifi.result.${outcome}.title`)}
          message={t(`wifi.result.${outcome}.message`)}
        />
      )}
      <Deferred>
        <Column>
          <Button label={t('wifi.setUp')} isBusy={isBusy} onPress={() => submit(startSetup)} />
          {network.usesSisPassword && (
            <Button
              variant="link"
              label={t('wifi.otherPassword')}
              onPress={() => setIsPasswordSheetOpen(true)}
            />
          )}
        </Column>
      </Deferred>
      {isPasswordSheetOpen && (
        <PasswordSheet
          ssid={network.ssid}
          onSubmit={password => submit(() => saveNetwork(password))}
          onClose={() => setIsPasswordSheetOpen(false)}
        />
      )}
    </Column>
  );
}
