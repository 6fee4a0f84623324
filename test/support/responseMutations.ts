import fc from 'fast-check';

const realFetch = globalThis.fetch;

/** Each is a pattern and its replacement. Together they cover HTML, XML, JSON and CSV. */
const EDITS = [
  [/<t[dh]\b[^]*?<\/t[dh]>/g, ''],
  [/<tr\b[^]*?<\/tr>/g, ''],
  [/<\/\w+>/g, ''],
  [/>[^<]+</g, '><'],
  [/="[^"]*"/g, '="%["'],
  [/\d+/g, '99999999'],
  [/\d+/g, '0'],
  [/\d+/g, 'x'],
  [/"\w+":/g, '"other":'],
  [/:"[^"]*"/g, ':null'],
  [/,/g, ''],
];

/** Applies an edit to every `interval`-th match, counted from `offset`. */
export const mutationArbitrary = fc.record({
  edit: fc.constantFrom(...EDITS),
  interval: fc.integer({ min: 1, max: 7 }),
  offset: fc.nat(6),
});

function mutateText(text, { edit: [pattern, replacement], interval, offset }) {
  let matchIndex = offset;
  return text.replace(pattern, match => (matchIndex++ % interval === 0 ? replacement : match));
}

/** Applies `editRows` to the rows of each innermost table that has at least `minColumnCount`. */
function editTables(text, minColumnCount, editRows) {
  return text.replace(/<table\b(?:(?!<table\b)[^])*?<\/table>/g, table => {
    const rows = table.split(/(?=<tr\b)/);
    const cellRows = rows
      .slice(1)
      .map(row => row.replace(/<\/(tr|t?body|thead|table)>|<tbody>/g, '').split(/(?=<t[dh]\b)/));
    if (!cellRows.every(cells => cells.length > minColumnCount)) return table;
    return `${rows[0]}${editRows(cellRows)
      .map(cells => `${cells.join('')}</tr>`)
      .join('')}</table>`;
  });
}

export function createMutatingFetch(mutation) {
  return createEditingFetch(text => mutateText(text, mutation));
}

/** Swaps the second and third columns of every table. */
export const fetchWithReorderedColumns = createEditingFetch(text =>
  editTables(text, 3, rows =>
    rows.map(([rowTag, first, second, third, ...others]) => [
      rowTag,
      first,
      third,
      second,
      ...others,
    ]),
  ),
);

export const fetchWithEmptyTables = createEditingFetch(text =>
  editTables(text, 2, rows => rows.slice(0, 1)),
);

function createEditingFetch(editText) {
  return async (url, init) => {
    const response = await realFetch(url, init);
    // Latin-1 maps each byte to one character, so Big5, gzip and PDF bytes pass through unchanged.
    const text = Buffer.from(await response.arrayBuffer()).toString('latin1');
    const body = Buffer.from(editText(text), 'latin1');
    return Object.defineProperty(new Response(body, response), 'url', { value: response.url });
  };
}
