import type { CampusId } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useIsFreshman } from '@/features/freshman';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationTiles } from '@/shared/navigation/DestinationTiles';
import { useNavigate } from '@/shared/navigation/useNavigate';

const SECTIONS = [
  {
    name: 'study',
    ids: [
      'library',
      'rooms',
      'freeRooms',
      'classmates',
      'lookups',
      'offerings',
      'enrolment',
      'department',
    ],
  },
  { name: 'getAround', ids: ['map', 'transit', 'weather', 'food'] },
  {
    name: 'life',
    ids: [
      'freshman',
      'news',
      'events',
      'jobs',
      'clubs',
      'lostFound',
      'wifi',
      'directory',
      'emergency',
      'services',
      'forms',
    ],
  },
] as const;

export function CampusTiles({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const isFreshman = useIsFreshman();
  const navigate = useNavigate();
  const featuresAction = { label: t('search.features.title'), onPress: () => navigate('features') };
  return SECTIONS.map(({ name, ids }) => (
    <Section
      key={name}
      title={t(`campus.${name}`)}
      action={name === 'life' ? featuresAction : undefined}
    >
      <DestinationTiles
        ids={ids.filter(id => isFreshman || id !== 'freshman')}
        params={{ campus: campusId }}
      />
    </Section>
  ));
}
