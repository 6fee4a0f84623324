import type { Post } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { Reserved } from '@/shared/design-system/Reserved';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { SavedPosts } from '../data/savedPosts';

export function SaveButton<Item extends Post>({
  post,
  saved,
}: {
  post: Item;
  saved: SavedPosts<Item>;
}): ReactNode {
  const { t } = useTranslation();
  const isSaved = saved.isSaved(post);
  return (
    <Reserved width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE}>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'quiet'}
        label={t(isSaved ? 'news.unsave' : 'news.save', { title: post.title })}
        onPress={() => saved.toggleSaved(post)}
      />
    </Reserved>
  );
}
