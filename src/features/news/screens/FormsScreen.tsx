import { FORM_TOPICS, type FormPage } from '@nextbell/contract/campus/sitePages';
import { useState, type ReactNode } from 'react';
import { NoMatches } from '@/features/boards';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow, type ListRowProps } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Section } from '@/shared/design-system/Section';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { FIRST_FRAME_ROW_COUNT } from '@/shared/runtime/StagedRow';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import { filterByQuery } from '@/shared/search';

const APPEARANCE_BY_KIND: Record<FormPage['kind'], Pick<ListRowProps, 'icon' | 'tone'>> = {
  form: { icon: 'create-outline', tone: 'green' },
  faq: { icon: 'help-circle-outline', tone: 'purple' },
  guide: { icon: 'reader-outline', tone: 'blue' },
};

export function FormsScreen(): ReactNode {
  const { t } = useTranslation();
  const { getPageUrl } = useRuntime().campusData.campusLife;
  const openUrl = useOpenUrl();
  const [query, setQuery] = useState('');
  const matchingTopics = FORM_TOPICS.map(topic => ({
    ...topic,
    pages: filterByQuery(topic.pages, query, ({ name, kind }) => ({
      names: [name.zh, name.en],
      details: [topic.name.zh, topic.name.en, t(`news.forms.kind.${kind}`)],
    })),
  })).filter(topic => topic.pages.length > 0);
  const topics = useStagedItems(matchingTopics, 1);
  const rowLimit = useIsScreenOpening() ? FIRST_FRAME_ROW_COUNT : Infinity;

  return (
    <Screen title={t('news.forms.title')}>
      <SearchField label={t('common.search')} onChange={setQuery} />
      {topics.length === 0 && <NoMatches />}
      {topics.map(({ name, pages }) => (
        <Section key={name.zh} title={localizeText(name)}>
          <RowGroup>
            {pages.slice(0, rowLimit).map(page => (
              <ListRow
                key={page.path}
                {...APPEARANCE_BY_KIND[page.kind]}
                role="link"
                title={localizeText(page.name)}
                subtitle={t(`news.forms.kind.${page.kind}`)}
                onPress={() => openUrl(getPageUrl(page))}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
