import { useState, type ReactNode } from 'react';
import { Footnote } from '@/shared/design-system/Footnote';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { filterByQuery } from '@/shared/search';
import { FeatureRows } from '../components/FeatureRows';
import { NoResults } from '../components/NoResults';
import { ShortcutTiles } from '../components/ShortcutTiles';
import {
  FEATURE_CATEGORIES,
  FEATURE_IDS,
  getFeatureFields,
  listCategoryFeatures,
  type FeatureCategory,
} from '../model/features';

function CategorySection({ category }: { category: FeatureCategory }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t(`search.features.categories.${category}`)}>
      <FeatureRows ids={listCategoryFeatures(category)} />
    </Section>
  );
}

function AllFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('search.features.shortcuts')}>
        <ShortcutTiles />
        <Footnote>{t('search.features.hint')}</Footnote>
      </Section>
      <Deferred>
        {FEATURE_CATEGORIES.map(category => (
          <CategorySection key={category} category={category} />
        ))}
      </Deferred>
    </>
  );
}

function MatchingFeatures({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const ids = filterByQuery(FEATURE_IDS, query, id => getFeatureFields(id, t));
  return ids.length > 0 ? <FeatureRows ids={ids} /> : <NoResults />;
}

export function FeaturesScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('search.features.title')}>
      <SearchField label={t('search.features.field')} onChange={setQuery} />
      {query.trim() === '' ? <AllFeatures /> : <MatchingFeatures query={query} />}
    </Screen>
  );
}
