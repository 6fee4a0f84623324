import { escapeAttribute, escapeText } from 'entities';

/** Includes the BOM and the idle script, whose 請重新登入 must not be mistaken for an expiry. */
export function renderPage(body: string): string {
  return `\ufeff<html><head><meta http-equiv="content-type" content="text/html;charset=UTF-8"></head>
<body class=sbody>\ufeff<font face=細明體>${body}
<script>function checkIdle(){alert('閒置過久請重新登入');top.location.href="../index.html";}</script>
</body></html>`;
}

export function renderAlert(message: string): string {
  return `<script>alert('${message}');top.location.href='index.html';</script>`;
}

export function renderForm(
  action: string,
  fields: Record<string, string | undefined>,
  body = '',
): string {
  const inputs = Object.entries(fields).map(
    ([name, value = '']) =>
      `<input type=hidden id=${name} name=${name} value="${escapeAttribute(value)}">`,
  );
  return `<form id="thisform" name=thisform method=post action="${action}">${inputs.join('')}${body}</form>`;
}

/** Leaves each `<option>` unclosed, as the SIS does. */
export function renderSelect(
  name: string,
  options: [value: string, label: string][],
  selectedValue?: string,
): string {
  const items = options.map(
    ([value, label]) =>
      `<option value="${value}"${value === selectedValue ? ' selected' : ''}>${label}`,
  );
  return `<select id="${name}" name="${name}">${items.join('')}</select>`;
}

/** A string cell is escaped and padded; `{ html }` is a complete `<td>` element. */
export type Cell = string | { html: string };

export function renderTable(headers: string[], rows: Cell[][], attributes = ''): string {
  const renderCell = (cell: Cell): string =>
    typeof cell === 'string' ? `<td nowrap>&nbsp;${escapeText(cell)}</td>` : cell.html;
  const headerRow = `<tr align=center>${headers.map(header => `<td>${header}</td>`).join('')}</tr>`;
  const dataRows = rows.map(
    cells => `<tr bgcolor="#FFFcee" ;">${cells.map(renderCell).join('')}</a></tr>`,
  );
  return `<table border=1 ${attributes}>${headerRow}${dataRows.join('\n')}</table>`;
}
