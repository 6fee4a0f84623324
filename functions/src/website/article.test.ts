import { getArticleCall } from '@nextbell/contract/article';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseHtml } from '../parsing/html';
import { parseArticle } from './article';

const PAGE_URL = 'https://school.example/p/406-1000-1,r1.php';

function parseBody(html) {
  const page = `<div class="module-detail"><h2 class="hdline">公告</h2><div class="mpgdetail">${html}</div></div>`;
  return parseArticle(parseHtml(page), PAGE_URL);
}

const listSpans = html => parseBody(html).blocks.flatMap(block => block.spans ?? []);
const listUrls = html => listSpans(html).flatMap(span => span.url ?? []);
const joinSpans = spans => spans.map(span => span.text).join('');

test('merges nested editor spans and drops blank paragraphs', () => {
  expect(
    parseBody('<p><span>請於</span><span><b>週五</b></span>繳交<br />\n&nbsp;</p><p>&nbsp;</p>')
      .blocks,
  ).toEqual([
    {
      kind: 'paragraph',
      spans: [
        { text: '請於', isBold: false, url: null },
        { text: '週五', isBold: true, url: null },
        { text: '繳交', isBold: false, url: null },
      ],
    },
  ]);
});

test('a line break after a link is not doubled', () => {
  expect(joinSpans(listSpans('<a href="/a">甲</a><br />\n乙'))).toBe('甲\n乙');
});

test('drops scripts, styles and event handlers', () => {
  const { blocks } = parseBody(
    '<script>alert(1)</script><style>alert{}</style><p onclick="alert(1)">內文</p><img src="javascript:alert(1)" onerror="alert(1)">',
  );

  expect(JSON.stringify(blocks)).not.toContain('alert');
});

test.each([
  'javascript:alert(1)',
  ' JaVa\tScript:alert(1)',
  'data:text/html,x',
  'file:///notes.txt',
  'intent://x',
  'nextbell://settings',
  '#top',
])('keeps a link to %j as plain text', href => {
  expect(listSpans(`<a href="${href}">連結</a>`)).toEqual([
    { text: '連結', isBold: false, url: null },
  ]);
});

test.each([
  ['<a href="/form.pdf">表單</a>', 'https://school.example/form.pdf'],
  ['<a href="TEL:0200000000">電話</a>', 'tel:0200000000'],
  ['請至https://forms.example/a?b=1報名。', 'https://forms.example/a?b=1'],
  ['Email: <u>office@school.example</u>.', 'mailto:office@school.example'],
])('links %s', (html, expectedUrl) => {
  expect(listUrls(html)).toEqual([expectedUrl]);
});

test('numbers an ordered list from its start', () => {
  const { blocks } = parseBody(
    '<ol start="3"><li><p>甲</p></li><li>乙<ul><li>丙</li></ul></li></ol>',
  );

  expect(blocks.map(block => block.marker)).toEqual(['3.', '4.', '•']);
});

test('keeps the columns of merged table cells aligned', () => {
  const [table] = parseBody(
    '<table><tr><td rowspan="2">A</td><td>B</td><td>C</td></tr><tr><td colspan="2">D</td></tr></table>',
  ).blocks;

  expect(table.rows.map(row => row.map(joinSpans))).toEqual([
    ['A', 'B', 'C'],
    ['A', 'D', ''],
  ]);
});

test('lists an embedded PDF as an attachment', () => {
  expect(parseBody('<iframe src="/var/file/rules.pdf"></iframe>').attachments).toEqual([
    { name: 'rules.pdf', url: 'https://school.example/var/file/rules.pdf' },
  ]);
});

test('any markup yields content that satisfies the contract', () => {
  const tag = fc.constantFrom(
    '<p>',
    '</p>',
    '<li>',
    '<table><tr><td rowspan="-1">',
    '<td colspan="9">',
    '<b>',
    '<a href="',
    '<img src="',
    '">',
    'http://',
    'tel:',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(tag, fc.string()), { size: 'medium' }), parts => {
      expect(getArticleCall.output.safeParse(parseBody(parts.join(''))).success).toBe(true);
    }),
  );
});
