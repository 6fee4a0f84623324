import { AppError, getErrorCode, type CampusId } from '@nextbell/contract';
import { findCampusId } from '@nextbell/contract/campus/room';
import type { LookupEntry, LookupKind } from '@nextbell/contract/lookups';
import createLimiter from 'p-limit';
import type { SisSession } from '../sis/session';
import { MAX_BULK_CONCURRENCY } from '../sis/units';
import { loadLookupEntries, loadLookupTable, loadUnitTeachers, type LookupTable } from './lookups';

/** No further page is requested after this. Loaded pages stay cached, so a retry continues. */
const BULK_DEADLINE_MS = 25_000;
const DEFAULT_CAMPUS_ID = 'A';
const COMMON_COURSES_UNIT_ID = 'XS00';

export interface EntryTable {
  entry: LookupEntry;
  result: PromiseSettledResult<LookupTable>;
}

/** Reads one page per entry. Rejects only if the session expired or no page loaded. */
async function loadTables(
  session: SisSession,
  termId: string,
  kind: LookupKind,
  entries: LookupEntry[],
): Promise<EntryTable[]> {
  const deadline = Date.now() + BULK_DEADLINE_MS;
  // A limiter of its own keeps this call from filling the queue that all bulk reads share.
  const limiter = createLimiter(MAX_BULK_CONCURRENCY);

  const tables = await limiter.map(entries, async (entry): Promise<EntryTable> => {
    try {
      if (Date.now() > deadline)
        throw new AppError('school-unreachable', `Reading ${kind} timetables timed out`);
      const value = await loadLookupTable(session, termId, kind, entry);
      return { entry, result: { status: 'fulfilled', value } };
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

export async function loadCampusRoomTables(
  session: SisSession,
  termId: string,
  campusId: CampusId,
): Promise<EntryTable[]> {
  const rooms = await loadLookupEntries(session, termId, 'room');
  const campusRooms = rooms.filter(
    ({ name }) => (findCampusId(name) ?? DEFAULT_CAMPUS_ID) === campusId,
  );
  return loadTables(session, termId, 'room', campusRooms);
}

export async function loadCommonTeacherTables(
  session: SisSession,
  termId: string,
): Promise<EntryTable[]> {
  const teachers = await loadUnitTeachers(session, termId, COMMON_COURSES_UNIT_ID);
  return loadTables(session, termId, 'teacher', teachers);
}
