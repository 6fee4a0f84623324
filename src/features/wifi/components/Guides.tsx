import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';

const CERTIFICATE_STEP = Platform.OS === 'android' ? 'certificateAndroid' : 'certificateIos';

const GUIDES = [
  {
    id: 'campus',
    icon: 'school-outline',
    tone: 'green',
    steps: ['askSchool', 'chooseCampus', 'enterAccount', CERTIFICATE_STEP],
    warning: 'certificate',
  },
  {
    id: 'eduroam',
    icon: 'earth-outline',
    tone: 'blue',
    steps: ['askRoaming', 'chooseEduroam', 'enterRoamingAccount', CERTIFICATE_STEP],
    warning: 'certificate',
  },
  {
    id: 'tanet',
    icon: 'swap-horizontal-outline',
    tone: 'purple',
    steps: ['askRoaming', 'chooseTanet', 'openPortal', 'enterRoamingAccount'],
    warning: 'openNetwork',
  },
  {
    id: 'public',
    icon: 'cafe-outline',
    tone: 'orange',
    steps: ['choosePublic', 'openPortal', 'keepPassword'],
    warning: 'openNetwork',
  },
] as const;

export function Guides(): ReactNode {
  const { t } = useTranslation();
  const [openGuide, setOpenGuide] = useState<(typeof GUIDES)[number] | null>(null);
  return (
    <Section title={t('wifi.guides')}>
      <RowGroup>
        {GUIDES.map(guide => (
          <ListRow
            key={guide.id}
            icon={guide.icon}
            tone={guide.tone}
            title={t(`wifi.guide.${guide.id}.title`)}
            subtitle={t(`wifi.guide.${guide.id}.summary`)}
            onPress={() => setOpenGuide(guide)}
          />
        ))}
      </RowGroup>
      {openGuide && (
        <Sheet title={t(`wifi.guide.${openGuide.id}.title`)} onClose={() => setOpenGuide(null)}>
          <Card>
            {openGuide.steps.map((step, index) => (
              <Row key={step} gap={12} align="flex-start">
                <Badge label={String(index + 1)} tone={openGuide.tone} />
                <Column isFlexible>
                  <Text>{t(`wifi.step.${step}`)}</Text>
                </Column>
              </Row>
            ))}
          </Card>
          <Banner
            tone="orange"
            icon="shield-outline"
            title={t(`wifi.warning.${openGuide.warning}.title`)}
            message={t(`wifi.warning.${openGuide.warning}.message`)}
          />
        </Sheet>
      )}
    </Section>
  );
}
