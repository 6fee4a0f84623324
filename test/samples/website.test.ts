import { expect, test } from 'vitest';
import { JOB_TITLE_PATTERN, parseJob } from '../../functions/src/campusLife/jobs';
import { toPostText } from '../../functions/src/campusLife/postText';
import { parseTaipeiTime } from '../support/time';
import { readSample } from './samples';

const readPage = (kind, name) => readSample(kind, `campus/website/${name}.html`);

test.each([
  ['school-list-grid', 6],
  ['vendor-list-rows-undated', 4],
  ['vendor-list-table-date-first', 4],
  ['vendor-list-table-title-first', 3],
])('%s has %i items', async (name, expectedCount) => {
  expect((await readPage('board', name)).items).toHaveLength(expectedCount);
});

test('the reader keeps the article’s links', async () => {
  const { blocks } = await readPage('article', 'school-article');

  expect(blocks.flatMap(block => block.spans).flatMap(span => span.url ?? [])).toEqual([
    expect.stringMatching(/^https:.*\.pdf$/),
    expect.stringMatching(/^mailto:outbound@/),
  ]);
});

test('the reader keeps the article’s structure, without its footer', async () => {
  const { blocks } = await readPage('article', 'school-article');

  expect(blocks.map(block => block.kind)).toEqual([
    ...Array(5).fill('paragraph'),
    'listItem',
    'listItem',
    'paragraph',
    'paragraph',
  ]);
});

test('every title of a vacancies board is recognized as a job', async () => {
  const { items } = await readPage('board', 'vendor-list-rows-undated');

  expect(items.filter(item => !JOB_TITLE_PATTERN.test(item.title))).toEqual([]);
});

test('only the vacancy with a deadline in its title has one', async () => {
  const { items } = await readPage('board', 'vendor-list-rows-undated');

  expect(items.map(item => parseJob(toPostText(item, null, '2026-10-11')).deadline)).toEqual([
    null,
    null,
    parseTaipeiTime('2026-04-02 23:59'),
    null,
  ]);
});
