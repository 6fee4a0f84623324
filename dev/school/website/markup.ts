import { escapeText } from 'entities';
import type { MockArticle, MockBoard } from './types';

export function getBoardPath({ site, number, layout }: MockBoard): string {
  return layout === 'section' ? `/p/412-${site}-${number}.php` : `/p/403-${site}-${number}-1.php`;
}

export function getArticlePath({ site, number, layout }: MockBoard, { id }: MockArticle): string {
  return layout === 'section'
    ? `/p/405-${site}-${id},c${number}.php`
    : `/p/406-${site}-${id},r${number}.php`;
}

function renderListItem(board: MockBoard, article: MockArticle): string {
  const href = article.externalPath ?? `${getArticlePath(board, article)}?Lang=zh-tw`;
  const link = `<a title="" href="${href}">\n\t${escapeText(article.title)}\n</a>`;
  const title = `<div class="mtitle">${link}</div>`;
  switch (board.layout) {
    case 'table':
      return `<tr><td data-th="日期">${article.publishedDate} </td><td data-th="標題">${title}</td></tr>`;
    case 'rows':
      return `<div class="row listBS"><div class="d-item">${title}<i class="mdate">${article.publishedDate} </i></div></div>`;
    case 'grid':
      return `<td><div class="d-item">${title}</div></td>`;
    case 'section':
      return `<p>${link}</p>`;
  }
}

export function renderBoard(board: MockBoard, articles: MockArticle[]): string {
  const items = articles.map(article => renderListItem(board, article)).join('');
  if (board.layout === 'section')
    return `<div id="Dyn_2_2">${items}<a href="/index.php">首頁</a></div>`;
  const list = board.layout === 'rows' ? items : `<table class="listTB">${items}</table>`;
  return `<div class="module module-rcglist"><h2 class="mt-title">${board.name.zh}</h2><div id="pageptlist">${list}</div></div>`;
}

export function renderArticle({
  title,
  paragraphs,
  html = '',
  attachmentNames = [],
}: MockArticle): string {
  const body = paragraphs.map(
    text => `<p><span style="color:#333"><span>${escapeText(text)}</span></span></p>`,
  );
  // The real list leaves each span unclosed.
  const attachments = attachmentNames.map(
    (name, index) =>
      `<li><span><a href="/app/index.php?Action=downloadfile&file=${index}">${escapeText(name)}</a></li>`,
  );
  return `<meta charset="utf-8"><div class="module module-detail"><div class="mpgtitle"><h2 class="hdline">${escapeText(title)}</h2></div>
<div class="mpgdetail">${body.join('')}${html}</div></div>
<div class="module module-ptattach"><ul class="mptattach">${attachments.join('')}</ul></div><div class="meditor">博愛校區 天母校區</div>`;
}
