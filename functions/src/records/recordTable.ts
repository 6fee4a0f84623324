import { getText, type HtmlDocument } from '../parsing/html';
import { parseTable, type ParsedTable, type TableDefinition } from '../parsing/table';

const EMPTY_PATTERN = /查無|尚無.{0,8}資料|目前無.{0,12}資料/;

/** The page's text outside scripts and data rows, where a student's own words could match a marker. */
export function getNoticeText($: HtmlDocument): string {
  const body = $('body').clone();
  body.find('script, style, tr:has(> td:nth-child(3))').remove();
  return getText(body);
}

export function isEmptyPage($: HtmlDocument): boolean {
  return EMPTY_PATTERN.test(getNoticeText($));
}

/** Like `parseTable`, for pages that replace an empty table with a sentence. */
export function parseRecordTable<Key extends string, Item>(
  $: HtmlDocument,
  definition: TableDefinition<Key, Item>,
): ParsedTable<Item> {
  return isEmptyPage($) ? { items: [], skippedRowCount: 0 } : parseTable($, definition);
}
