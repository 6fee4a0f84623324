import { AppError } from '@nextbell/contract';
import { getLines, getText, type HtmlDocument } from '../parsing/html';
import { resolveWebUrl } from './board';

export interface Article {
  title: string;
  paragraphs: string[];
  attachments: { name: string; url: string }[];
}

/** A withdrawn article redirects to the home page, which this rejects. */
export function parseArticle($: HtmlDocument, pageUrl: string): Article {
  const title = getText($('.module-detail .hdline').first());
  if (!title)
    throw new AppError('page-unrecognized', 'The page has no .module-detail article title');

  const body = $('.module-detail .mpgdetail').first();
  body.find('script, style').remove();
  body.find('p, div, li, tr, h1, h2, h3, h4').append('\n');
  body.find('td, th').append(' ');
  const attachments = $('.mptattach li a')
    .toArray()
    .flatMap(link => {
      const url = resolveWebUrl(link.attribs.href, pageUrl);
      return url ? [{ name: getText($(link)), url }] : [];
    });
  return { title, paragraphs: getLines(body), attachments };
}
