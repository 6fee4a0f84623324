import { AppError } from '@nextbell/contract';
import type { ArticleContent } from '@nextbell/contract/article';
import { getLines, getText, type HtmlDocument } from '../parsing/html';
import { parseBlocks } from './articleBlocks';
import { resolveWebUrl } from './board';

export interface Article extends ArticleContent {
  /** The body as plain lines, for extracting dates and fields. */
  paragraphs: string[];
}

const NON_CONTENT_SELECTOR =
  'script, style, noscript, template, iframe, object, embed, svg, select, textarea, button';

/** Includes the PDFs and forms that the body embeds in frames. */
function parseAttachments($: HtmlDocument, pageUrl: string): Article['attachments'] {
  return $('.mptattach li a, .mpgdetail iframe')
    .toArray()
    .flatMap(element => {
      const { href, src, title } = element.attribs;
      const url = resolveWebUrl(href ?? src, pageUrl);
      if (!url) return [];
      const fileName = new URL(url).pathname.split('/').at(-1);
      return [{ name: (href ? getText($(element)) : title) || fileName || url, url }];
    });
}

/** A withdrawn article redirects to the home page, which this rejects. */
export function parseArticle($: HtmlDocument, pageUrl: string): Article {
  const title = getText($('.module-detail .hdline').first());
  if (!title)
    throw new AppError('page-unrecognized', 'The page has no .module-detail article title');

  const attachments = parseAttachments($, pageUrl);
  const body = $('.module-detail .mpgdetail').first();
  body.find(NON_CONTENT_SELECTOR).remove();
  const blocks = parseBlocks(body.contents().toArray(), pageUrl);
  body.find('p, div, li, tr, h1, h2, h3, h4').append('\n');
  body.find('td, th').append(' ');
  return { title, blocks, paragraphs: getLines(body), attachments };
}
