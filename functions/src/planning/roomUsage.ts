import { AppError, getErrorCode, PERIOD_COUNT, type CampusId } from '@nextbell/contract';
import { findCampusId, parseRoom } from '@nextbell/contract/campus/room';
import type { LookupEntry, RoomUsage } from '@nextbell/contract/lookups';
import createLimiter from 'p-limit';
import { parseOptionalNumber } from '../parsing/numbers';
import { isCourseCancelled } from '../sis/course';
import type { SisSession } from '../sis/session';
import { buildSlots } from '../sis/slots';
import { MAX_BULK_CONCURRENCY } from '../sis/units';
import { loadLookupEntries, loadLookupTable, type LookupTable } from './lookups';

/** No further room is requested after this. Loaded rooms stay cached, so a retry continues. */
const CAMPUS_DEADLINE_MS = 25_000;
const DEFAULT_CAMPUS_ID = 'A';

interface RoomTable {
  entry: LookupEntry;
  result: PromiseSettledResult<LookupTable>;
}

/** Reads one page per room. Rejects only if the session expired or no room loaded. */
export async function loadCampusRoomTables(
  session: SisSession,
  termId: string,
  campusId: CampusId,
): Promise<RoomTable[]> {
  const entries = (await loadLookupEntries(session, termId, 'room')).filter(
    ({ name }) => (findCampusId(name) ?? DEFAULT_CAMPUS_ID) === campusId,
  );
  const deadline = Date.now() + CAMPUS_DEADLINE_MS;
  // A limiter of its own keeps this call from filling the queue that all bulk reads share.
  const limiter = createLimiter(MAX_BULK_CONCURRENCY);

  const tables = await limiter.map(entries, async (entry): Promise<RoomTable> => {
    try {
      if (Date.now() > deadline)
        throw new AppError('school-unreachable', `Rooms of campus ${campusId} timed out`);
      return {
        entry,
        result: {
          status: 'fulfilled',
          value: await loadLookupTable(session, termId, 'room', entry),
        },
      };
    } catch (reason) {
      if (getErrorCode(reason) !== 'session-expired')
        return { entry, result: { status: 'rejected', reason } };
      limiter.clearQueue();
      throw reason;
    }
  });
  const failures = tables
    .map(({ result }) => result)
    .filter(result => result.status === 'rejected');
  if (failures[0] && failures.length === tables.length) throw failures[0].reason;
  return tables;
}

function listBusySlots({ result }: RoomTable): RoomUsage['slots'] {
  if (result.status === 'rejected' || result.value.skippedRowCount > 0) return null;
  return result.value.items
    .filter(row => !isCourseCancelled(row))
    .flatMap(row => row.meetings)
    .flatMap(({ weekday, periods, weeks }) => {
      if (weekday === null) return [];
      // A weekday without periods could mean any time of that day.
      if (periods.length === 0)
        return [{ weekday, weeks, periodStart: 1, periodEnd: PERIOD_COUNT }];
      return buildSlots([{ weekday, periods, weeks, teacher: '', room: '' }], null).map(
        ({ periodStart, periodEnd }) => ({ weekday, weeks, periodStart, periodEnd }),
      );
    });
}

export async function loadRoomUsage(
  session: SisSession,
  { termId, campusId }: { termId: string; campusId: CampusId },
): Promise<RoomUsage[]> {
  return (await loadCampusRoomTables(session, termId, campusId)).flatMap(table => {
    const room = parseRoom(table.entry.name, campusId);
    const capacity = parseOptionalNumber(/(\d+) ?人/.exec(table.entry.name)?.[1]);
    return room ? [{ ...table.entry, room, capacity, slots: listBusySlots(table) }] : [];
  });
}
