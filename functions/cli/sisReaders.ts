import type { HtmlDocument } from '../src/parsing/html';
import type { ParsedTable } from '../src/parsing/table';
import { parseClassTimetable } from '../src/sis/classTimetable';
import { parseOfferings } from '../src/sis/offerings';
import { parseProfile } from '../src/sis/profile';
import { parseSisPage } from '../src/sis/session';
import { parseTimetable } from '../src/sis/timetable';
import type { Reader } from './types';

export function createTableReader(parse: ($: HtmlDocument) => ParsedTable<unknown>): Reader {
  return (file, { warn }) => {
    const { items, skippedRowCount } = parse(parseSisPage(file.text));
    if (skippedRowCount > 0) warn(`Skipped ${skippedRowCount} unparsable row(s)`);
    return items;
  };
}

export const sisReaders: Record<string, Reader> = {
  offerings: createTableReader(parseOfferings),
  'class-timetable': createTableReader(parseClassTimetable),
  timetable: createTableReader(parseTimetable),
  profile: file => parseProfile(parseSisPage(file.text)),
};
