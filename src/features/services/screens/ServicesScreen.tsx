import { SERVICE_TOPICS } from '@nextbell/contract/campus/places';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { CalculatorCards } from '../components/CalculatorCards';

const TOPIC_STYLES = {
  study: { icon: 'school-outline', tone: 'blue' },
  money: { icon: 'wallet-outline', tone: 'yellow' },
  living: { icon: 'home-outline', tone: 'pink' },
  international: { icon: 'airplane-outline', tone: 'teal' },
} as const;

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { serviceLinks } = useRuntime().campusData.places;
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('services.title')}>
      <CalculatorCards />
      <Deferred>
        {SERVICE_TOPICS.map(topic => (
          <Section key={topic} title={t(`services.topic.${topic}`)}>
            <RowGroup>
              {serviceLinks
                .filter(link => link.topic === topic)
                .map(({ title, url }) => (
                  <ListRow
                    key={title.zh}
                    {...TOPIC_STYLES[topic]}
                    role="link"
                    title={localizeText(title)}
                    trailing={<Icon name="open-outline" size={18} color="quiet" />}
                    onPress={() => openUrl(url)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </Deferred>
    </Screen>
  );
}
