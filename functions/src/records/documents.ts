import { AppError } from '@nextbell/contract';
import type { DocumentKind } from '@nextbell/contract/documents';
import { decodeText } from '../http/httpClient';
import type { HtmlDocument } from '../parsing/html';
import { fetchLauncherForm, type MenuTarget } from '../sis/menu';
import { parseSisPage, type SisSession } from '../sis/session';
import { hasFileSignature } from './fileSignature';

const TARGET_BY_KIND: Record<DocumentKind, MenuTarget> = {
  certificate: { labels: ['在學證明'], id: 'AG225' },
  transcript: { labels: ['歷年成績'], id: 'AG102' },
  confirmation: { labels: ['選課確認單', '選課證明'] },
};
const PDF_PATH_PATTERN = /[^\s'"=(]+\.pdf(\?[^\s'"]*)?/i;

/** The path of the PDF that a page embeds or offers. Other PDF links, e.g. a manual, are ignored. */
export function findPdfPath($: HtmlDocument): string {
  const candidates = [
    $('object[data]').attr('data'),
    $('embed[src], iframe[src]').attr('src'),
    $('#download_btn').attr('onclick'),
    $('a[href*="pdf/"]').attr('href'),
  ];
  const [path] = candidates.flatMap(text => PDF_PATH_PATTERN.exec(text ?? '')?.[0] ?? []);
  if (!path) throw new AppError('page-unrecognized', 'The document page refers to no PDF');
  return path;
}

/**
 * Submits only the launcher's form, and then follows a link with GET. The transcript page has a
 * form of its own that confirms the student's grades; it must never be submitted.
 */
export async function fetchDocument(session: SisSession, kind: DocumentKind): Promise<Buffer> {
  const { action, fields } = await fetchLauncherForm(session, TARGET_BY_KIND[kind]);
  const page = await session.sendRequest(action, fields);
  if (hasFileSignature(page.body, 'application/pdf')) return page.body;

  const pdfUrl = new URL(findPdfPath(parseSisPage(decodeText(page.body))), page.url);
  const { body } = await session.sendRequest(pdfUrl.href);
  if (hasFileSignature(body, 'application/pdf')) return body;
  // Throws the more specific error if this is the expiry or busy page.
  parseSisPage(decodeText(body));
  throw new AppError('page-unrecognized', `The ${kind} download is not a PDF`);
}
