import type { ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';

const GUIDES = [
  { id: 'rooms', destinationId: 'map' },
  { id: 'campuses', destinationId: 'transit' },
  { id: 'courses', destinationId: 'offerings' },
  { id: 'term', destinationId: 'calendar' },
  { id: 'support', destinationId: 'directory' },
] as const satisfies { id: string; destinationId: DestinationId }[];

export function Guides(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <Section title={t('freshman.guides')}>
      {GUIDES.map(({ id, destinationId }) => (
        <Touchable key={id} onPress={() => navigate(destinationId)}>
          <Card>
            <Row gap={12}>
              <IconTile
                icon={destinations[destinationId].icon}
                tone={destinations[destinationId].tone}
              />
              <Column isFlexible>
                <Text variant="strong">{t(`freshman.guide.${id}.title`)}</Text>
              </Column>
              <Icon name="chevron-forward" size={16} color="quiet" />
            </Row>
            <Text color="soft">{t(`freshman.guide.${id}.body`)}</Text>
          </Card>
        </Touchable>
      ))}
    </Section>
  );
}
