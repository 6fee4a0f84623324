import type { ArticleBlock, ArticleContent } from '@nextbell/contract/article';
import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { ArticleImage } from './ArticleImage';
import { ArticleTable } from './ArticleTable';
import { RichText } from './RichText';

function BlockView({ block }: { block: ArticleBlock }): ReactNode {
  const styles = useStyles();
  switch (block.kind) {
    case 'heading':
      return (
        <RichText role="heading" variant="section" spans={block.spans} style={styles.heading} />
      );
    case 'paragraph':
      return <RichText spans={block.spans} style={styles.prose} />;
    case 'listItem':
      return (
        <Row align="flex-start">
          <Text color="quiet" isTabular style={styles.prose}>
            {block.marker}
          </Text>
          <RichText spans={block.spans} style={[styles.prose, styles.listText]} />
        </Row>
      );
    case 'image':
      return <ArticleImage url={block.url} description={block.description} />;
    case 'table':
      return <ArticleTable rows={block.rows} />;
  }
}

export function ArticleBody({
  article: { blocks, attachments },
}: {
  article: ArticleContent;
}): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <>
      <Column gap={12}>
        {blocks.map((block, index) => (
          <BlockView key={index} block={block} />
        ))}
        {blocks.length === 0 && <Text color="quiet">{t('news.article.noText')}</Text>}
      </Column>
      {attachments.length > 0 && (
        <Section title={t('news.article.attachments')}>
          <RowGroup>
            {attachments.map(({ name, url }, index) => (
              <ListRow
                key={index}
                role="link"
                icon="document-attach-outline"
                tone="blue"
                title={name}
                trailing={<Icon name="open-outline" size={18} color="quiet" />}
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  heading: { marginTop: 8 },
  prose: { fontSize: 16, lineHeight: 26 },
  listText: { flex: 1 },
}));
