import type { Post } from '@nextbell/contract/boards';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';

/** Opens an article in the reader, and any other post in the in-app browser. */
export function useOpenPost(): (post: Post) => void {
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  return ({ isArticle, url }) => (isArticle ? navigate('article', { url }) : openUrl(url));
}
