import { AppError, MINUTE_MS, type SchoolDate } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { VenueBookings } from '@nextbell/contract/lookups';
import { createSharedCache } from '../http/sharedCache';
import { getVisibleText, type HtmlDocument } from '../parsing/html';
import { formatRocDate } from '../parsing/rocDate';
import { parseTable } from '../parsing/table';
import { loadSharedPage } from '../sis/catalog';
import { fetchLauncherForm } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { parseProseIntervals } from '../website/proseIntervals';

const MENU_TARGET = { labels: ['場地借用查詢', '教室借用查詢', '場地借用狀況'] };
// A stale copy would hide new bookings while appearing current.
const bookingCache = createSharedCache<VenueBookings>({ ttlMs: 10 * MINUTE_MS, allowStale: false });

/** Assumed layout: one row per booking. The borrower and the purpose are not read. */
export function parseVenueBookings($: HtmlDocument): VenueBookings {
  if (getVisibleText($).startsWith('查無')) return { items: [], skippedRowCount: 0 };
  const table = parseTable($, {
    columns: {
      room: ['場地', '教室', '借用場地'],
      date: ['日期', '借用日期'],
      time: ['時間', '借用時間', '時段'],
    },
    requiredColumns: ['room', 'date', 'time'],
    parseRow(row) {
      const room = parseRoom(row.getText('room'), null);
      // An unrecognized time leaves the date alone, which blocks the room for the whole day.
      const intervals = parseProseIntervals(`${row.getText('date')} ${row.getText('time')}`, null);
      if (!room || intervals.length === 0)
        throw new AppError('page-unrecognized', 'Booking row has no room or no date');
      return intervals.map(interval => ({ ...interval, room }));
    },
  });
  return { ...table, items: table.items.flat() };
}

export function loadVenueBookings(session: SisSession, date: SchoolDate): Promise<VenueBookings> {
  const rocDate = formatRocDate(date);
  return loadSharedPage(bookingCache, session, date, async () => {
    const { action, fields } = await fetchLauncherForm(session, MENU_TARGET);
    const page = await session.fetchPage(action, { ...fields, sdate: rocDate, edate: rocDate });
    return parseVenueBookings(page.$);
  });
}
