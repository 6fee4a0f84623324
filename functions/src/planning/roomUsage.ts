import { PERIOD_COUNT, type CampusId } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { RoomUsage } from '@nextbell/contract/lookups';
import { parseOptionalNumber } from '../parsing/numbers';
import { isCourseCancelled } from '../sis/course';
import type { SisSession } from '../sis/session';
import { buildSlots } from '../sis/slots';
import { loadCampusRoomTables, type EntryTable } from './bulkTables';

function listBusySlots({ result }: EntryTable): RoomUsage['slots'] {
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
