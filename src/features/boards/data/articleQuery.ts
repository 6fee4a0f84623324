import { HOUR_MS } from '@nextbell/contract';
import { getArticleCall, type ArticleContent } from '@nextbell/contract/article';
import { defineQuery, type Query } from '@/shared/api/query';

export function getArticleQuery(url: string): Query<ArticleContent> {
  return defineQuery({
    key: `article/${url}`,
    call: getArticleCall,
    getInput: () => ({ url }),
    staleTimeMs: HOUR_MS,
  });
}
