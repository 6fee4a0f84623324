import { CAMPUS_IDS } from '@nextbell/contract';
import type { EmergencyLine } from '@nextbell/contract/campus/places';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles, useTheme } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useContact } from '@/shared/navigation/useContact';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCampusName } from '@/shared/schedule/format';
import { PhoneRow } from '../components/PhoneRow';

function CallCard({ line }: { line: EmergencyLine }): ReactNode {
  const styles = useStyles();
  const { dialNumber } = useContact();
  const tone = line.kind === 'police' ? 'blue' : 'red';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable
      hasHaptics
      style={[styles.callCard, { backgroundColor }]}
      onPress={() => dialNumber(line.phoneNumber)}
    >
      <Row justify="space-between" style={styles.icons}>
        <Icon
          name={line.kind === 'police' ? 'shield-outline' : 'medkit-outline'}
          size={26}
          color={tone}
        />
        <Icon name="call" color={tone} />
      </Row>
      <Text variant="display" color={tone} isTabular>
        {line.phoneNumber}
      </Text>
      <Text variant="strong" color={tone}>
        {localizeText(line.name)}
      </Text>
    </Touchable>
  );
}

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const openUrl = useOpenUrl();
  const { emergencyLines, safetyCenterUrl, switchboards, addresses } = campusData.places;

  function renderLines(kind: EmergencyLine['kind']): ReactNode {
    return emergencyLines
      .filter(line => line.kind === kind)
      .map(line => <PhoneRow key={line.phoneNumber} {...line} title={localizeText(line.name)} />);
  }

  return (
    <Screen title={t('directory.emergency.title')}>
      <Row gap={12} align="stretch">
        {emergencyLines
          .filter(({ kind }) => kind === 'ambulance' || kind === 'police')
          .map(line => (
            <CallCard key={line.phoneNumber} line={line} />
          ))}
      </Row>
      <Deferred>
        {() => (
          <>
            <Section title={t('directory.emergency.address')}>
              <RowGroup>
                {CAMPUS_IDS.map(id => (
                  <ListRow
                    key={id}
                    icon="location-outline"
                    tone="neutral"
                    title={addresses[id]}
                    subtitle={formatCampusName(campusData, id)}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={t('directory.emergency.campus')}>
              <RowGroup>
                {renderLines('campus')}
                {CAMPUS_IDS.map(id => (
                  <PhoneRow
                    key={id}
                    title={t('directory.switchboard', { campus: formatCampusName(campusData, id) })}
                    phoneNumber={switchboards[id]}
                  />
                ))}
                <ListRow
                  role="link"
                  title={t('directory.emergency.safetyCenter')}
                  subtitle={t('directory.emergency.safetyCenterHint')}
                  trailing={<Icon name="open-outline" color="quiet" />}
                  onPress={() => openUrl(safetyCenterUrl)}
                />
              </RowGroup>
            </Section>
            <Section title={t('directory.emergency.support')}>
              <RowGroup>{renderLines('support')}</RowGroup>
            </Section>
          </>
        )}
      </Deferred>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  callCard: { flex: 1, padding: 16, borderRadius: RADIUS.largeCard },
  icons: { marginBottom: 16 },
}));
