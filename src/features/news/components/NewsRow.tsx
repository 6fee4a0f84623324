import type { Post } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SaveButton } from '@/features/boards';
import { RowGroup } from '@/shared/design-system/Card';
import { Row } from '@/shared/design-system/Layout';
import { createStyles } from '@/shared/design-system/theme';
import { RADIUS } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { SelectableRow } from '@/shared/navigation/SelectableRow';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import type { News } from '../data/useNews';
import { PostByline } from './PostByline';

export function NewsRow({ post, news }: { post: Post; news: News }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUnread = news.unreadIds.has(post.id);
  return (
    <SelectableRow link={{ id: 'article', params: { url: post.url } }}>
      <Row gap={0} style={styles.row}>
        <Touchable onPress={() => news.openPost(post)} style={styles.content}>
          <PostByline post={post} feed={news.result.data}>
            {isUnread && <View role="img" aria-label={t('news.unread')} style={styles.unreadDot} />}
          </PostByline>
          <TranslatedText
            variant={isUnread ? 'strong' : 'body'}
            color={isUnread ? 'main' : 'soft'}
            numberOfLines={3}
          >
            {post.title}
          </TranslatedText>
        </Touchable>
        <SaveButton post={post} saved={news.saved} />
      </Row>
    </SelectableRow>
  );
}

export function NewsRows({ posts, news }: { posts: Post[]; news: News }): ReactNode {
  return (
    <RowGroup>
      {posts.map(post => (
        <NewsRow key={post.id} post={post} news={news} />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { paddingRight: 4 },
  content: { flex: 1, gap: 8, paddingLeft: 16, paddingVertical: 14 },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: tones.accent.ink },
}));
