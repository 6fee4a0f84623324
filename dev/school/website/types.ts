import type { LocalizedText } from '@nextbell/contract';
import type { BoardTopic } from '@nextbell/contract/boards';

export interface MockArticle {
  id: number;
  publishedDate: string;
  title: string;
  paragraphs: string[];
  /** Editor markup that follows `paragraphs`. */
  html?: string;
  attachmentNames?: string[];
  /** The list links to this path instead of to an article. */
  externalPath?: string;
}

export interface MockBoard {
  id: string;
  /** The site and board numbers of the Rpage path. */
  site: number;
  number: number;
  name: LocalizedText;
  topic?: BoardTopic;
  department?: string;
  /** Only `rows` and `table` show dates. */
  layout: 'rows' | 'table' | 'grid' | 'section';
  articles: MockArticle[];
}
