import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import licenseByLibrary from '../data/libraries.json';

const LIBRARIES = Object.entries(licenseByLibrary);

/** Providers are credited under their official names, in every language. */
const DATA_SOURCES = [
  {
    id: 'transit',
    icon: 'bus-outline',
    tone: 'blue',
    isOpenData: true,
    providers: ['臺北市政府交通局', '臺北市公共運輸處', '臺北大眾捷運公司'],
  },
  {
    id: 'weather',
    icon: 'partly-sunny-outline',
    tone: 'yellow',
    isOpenData: true,
    providers: ['中央氣象署'],
  },
  { id: 'air', icon: 'leaf-outline', tone: 'teal', isOpenData: false, providers: ['環境部'] },
  {
    id: 'closures',
    icon: 'thunderstorm-outline',
    tone: 'pink',
    isOpenData: true,
    providers: ['行政院人事行政總處', '國家災害防救科技中心'],
  },
  {
    id: 'hygiene',
    icon: 'restaurant-outline',
    tone: 'orange',
    isOpenData: true,
    providers: ['臺北市政府衛生局'],
  },
  {
    id: 'map',
    icon: 'map-outline',
    tone: 'purple',
    isOpenData: false,
    providers: [
      '© OpenStreetMap contributors',
      'Overture Maps',
      'allen0099/utaipei-course-web (MIT)',
    ],
  },
] as const;

function DataCredits(): ReactNode {
  const { t } = useTranslation();
  const { schoolName } = useRuntime().campusData;
  const sources = useStagedItems(DATA_SOURCES, 0);
  return (
    <Section title={t('settings.licenses.data')}>
      <RowGroup>
        <ListRow
          icon="school-outline"
          tone="green"
          title={t('settings.licenses.sources.school')}
          subtitle={localizeText(schoolName)}
        />
        {sources.map(({ id, providers, isOpenData, ...tile }) => (
          <ListRow
            key={id}
            {...tile}
            title={t(`settings.licenses.sources.${id}`)}
            subtitle={joinDetails(...providers, isOpenData && t('settings.licenses.openData'))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const libraries = useStagedItems(LIBRARIES, 0);
  return (
    <ListScreen
      title={t('settings.licenses.title')}
      header={
        <>
          <DataCredits />
          <Deferred>
            <Text role="heading" variant="section">
              {t('settings.licenses.software')}
            </Text>
          </Deferred>
        </>
      }
      data={libraries}
      renderItem={({ item: [name, license], index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === LIBRARIES.length - 1}>
          <ListRow
            role="link"
            title={name}
            subtitle={license}
            onPress={() => openUrl(`https://www.npmjs.com/package/${name}`)}
          />
        </GroupedRow>
      )}
    />
  );
}
