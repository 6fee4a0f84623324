import { AppError } from '@nextbell/contract';
import type { Book, BookCopy, SearchPage } from '@nextbell/contract/libraryCatalog';
import { getText, getVisibleText, type HtmlDocument } from '../parsing/html';
import { findCount } from '../parsing/numbers';
import { findDate } from '../parsing/rocDate';
import { parseTable, type ParsedTable } from '../parsing/table';
import { findBookId, splitTitle } from './webpacPage';

export type BookDescription = Omit<Book, 'id' | 'copies' | 'skippedRowCount'>;

export interface CopyRow {
  copy: BookCopy;
  /** Present only when signed in. Requesting it can place the hold, so it is never prefetched. */
  holdPath: string | null;
}

/** Null if the page states no total. */
export function parseTotalCount($: HtmlDocument): number | null {
  if (getText($('#totalpage')) === '0') return 0;
  return findCount(getVisibleText($), /共查得\s*(\d+)\s*件/);
}

export function parseSearchResults($: HtmlDocument): SearchPage {
  const books = $('a.bookname')
    .toArray()
    .flatMap(link => {
      const id = findBookId(link.attribs.href);
      if (!id || !getText($(link))) return [];
      const details = $(link).closest('td').find('div.bookDetail li').toArray();
      const getDetail = (label: string): string =>
        details
          .map(item => getText($(item)))
          .find(text => text.startsWith(label))
          ?.replace(/^[^:：]*[:：]\s*/, '') ?? '';
      return {
        id,
        title: splitTitle(getText($(link))).title,
        author: getDetail('作者'),
        publisher: getDetail('出版社'),
        year: getDetail('出版年'),
      };
    });
  const totalCount = parseTotalCount($);
  if (totalCount === null) throw new AppError('page-unrecognized', 'The result list has no total');
  return { books, totalCount };
}

/** The values of one MARC subfield, e.g. `200` and `f`, without trailing punctuation. */
function listSubfields($: HtmlDocument, tag: string, code: string): string[] {
  return $('#detailViewMARC tr')
    .toArray()
    .map(row => $(row).children())
    .filter(cells => getText(cells.eq(0)) === tag)
    .flatMap(cells => cells.toArray())
    .flatMap(cell => getText($(cell)).split('|').slice(1))
    .filter(subfield => subfield.startsWith(code))
    .map(subfield =>
      subfield
        .slice(1)
        .replace(/[\s,:;/]+$/, '')
        .trim(),
    );
}

export function parseBookDescription($: HtmlDocument): BookDescription {
  const heading = splitTitle(getText($('td.mainconC h3').first()));
  // The school's MARC flavor is unknown. Only MARC 21 has its title in field 245.
  const isMarc21 = listSubfields($, '245', 'a').length > 0;
  const listValues = (chineseMarcKey: string, marc21Keys: string[]): string[] =>
    (isMarc21 ? marc21Keys : [chineseMarcKey]).flatMap(key =>
      listSubfields($, key.slice(0, 3), key.slice(3)),
    );
  return {
    title: heading.title,
    author: listValues('200f', ['245c', '100a'])[0] ?? heading.author,
    publisher: listValues('210c', ['264b', '260b'])[0] ?? '',
    year: listValues('210d', ['264c', '260c'])[0] ?? '',
    isbn: listValues('010a', ['020a'])[0] ?? '',
    edition: listValues('205a', ['250a'])[0] ?? '',
    subjects: [...new Set(listValues('606a', ['650a']))],
  };
}

function toCopyStatus(statusText: string): BookCopy['status'] {
  if (statusText.includes('書在館')) return 'onShelf';
  return /(?<!不|不可|不提供)(外借|借出)/.test(statusText) ? 'onLoan' : 'other';
}

export function parseCopies($: HtmlDocument): ParsedTable<CopyRow> {
  if ($('table.order tr').length < 2 && /[無沒]有?館藏/.test(getVisibleText($))) {
    return { items: [], skippedRowCount: 0 };
  }
  return parseTable($, {
    columns: {
      barcode: ['條碼號', '條碼', '登錄號'],
      location: ['館藏地', '典藏地', '典藏館'],
      callNumber: ['索書號'],
      status: ['館藏狀態', '狀態', '目前狀態', '館藏現況'],
    },
    requiredColumns: ['callNumber', 'status'],
    parseRow(row) {
      const statusText = row.getText('status');
      const status = toCopyStatus(statusText);
      const linkTargets = row
        .getCell('status')
        .parent()
        .find('a, input')
        .toArray()
        .flatMap(({ attribs }) => [attribs.href, attribs.onclick])
        .join(' ');
      return {
        holdPath: /reserveAdd\.do\?[^'"\s]+/.exec(linkTargets)?.[0] ?? null,
        copy: {
          barcode: row.getText('barcode'),
          location: row.getText('location'),
          callNumber: row.getText('callNumber'),
          status,
          statusText,
          dueDate: status === 'onLoan' ? findDate(statusText) : null,
          canHold: /reserveAdd\.do|Login4Reserve\.do/.test(linkTargets),
        },
      };
    },
  });
}
