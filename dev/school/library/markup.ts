import { escapeText } from 'entities/escape';

// Written from descriptions of other libraries' pages; no capture of the school's is public.

/** Includes a validator, whose alert and redirect must not be mistaken for the page's own. */
export function renderPage(body: string): string {
  return `<!DOCTYPE html><html><head><meta charset="UTF-8">
<script>function checkForm(){alert("請輸入查詢詞");location.href="/webpac/webpacIndex.jsp";}</script>
</head><body>${body}</body></html>`;
}

export function renderAlertPage(message: string): string {
  return renderPage(`<script>alert(${JSON.stringify(message)});history.back();</script>`);
}

/** Each cell is HTML. */
export function renderTable(className: string, headers: string[], rows: string[][]): string {
  const headerCells = headers.map(header => `<th>${header}</th>`).join('');
  const bodyRows = rows.map(cells => `<tr><td>${cells.join('</td><td>')}</td></tr>`).join('\n');
  return `<table class="${className}"><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

export function renderBookLink(id: string, text: string, className = ''): string {
  return `<a class="${className}" href="/webpac/bookDetail.do?id=${id}">${escapeText(text)}</a>`;
}
