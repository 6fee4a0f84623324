import { type Interval, type SchoolDate } from '@nextbell/contract';
import type { StudyRoom } from '@nextbell/contract/roomBooking';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseRequiredTimestamp } from '../parsing/timestamps';
import { sendOperation } from './graphql';
import type { LibrarySession } from './session';

export const equipmentSchema = z.object({ id: z.int(), name: z.string().check(z.trim()) });
export const periodSchema = z.object({ startDate: z.string(), endDate: z.string() });

const itemListSchema = z.object({ eqgroupitemlist: z.nullable(z.array(z.unknown())) });
const groupRowSchema = z.object({ equipmentGroup: equipmentSchema, ebPolicy: z.unknown() });
const roomRowSchema = z.object({ equipment: equipmentSchema });
const busyRowSchema = z.object({ equipmentCir: z.extend(periodSchema, { equipmentId: z.int() }) });
const limitsSchema = z.object({ openTime: z.string(), closeTime: z.string() });

export function toVendorDate(date: SchoolDate): string {
  return date.replaceAll('-', '/');
}

export function parsePeriod({ startDate, endDate }: z.infer<typeof periodSchema>): Interval {
  return {
    start: parseRequiredTimestamp(startDate, 'startDate'),
    end: parseRequiredTimestamp(endDate, 'endDate'),
  };
}

export async function queryRows<Row>(
  session: LibrarySession,
  query: { name: string; variables?: Record<string, string | number>; selection: string },
  rowSchema: z.ZodMiniType<Row>,
): Promise<Row[]> {
  const { eqgroupitemlist } = await sendOperation(session, {
    ...query,
    type: 'query',
    selection: `eqgroupitemlist { ${query.selection} }`,
    schema: itemListSchema,
  });
  return parseRows(eqgroupitemlist ?? [], rowSchema);
}

async function fetchHours(
  session: LibrarySession,
  variables: { groupId: number; equipId: number; reserveDate: string },
): Promise<Interval | null> {
  const { success, data } = await sendOperation(session, {
    type: 'query',
    name: 'getDayReservedByReader',
    variables,
    selection: 'success data',
    schema: z.object({ success: z.boolean(), data: z.nullish(z.string()) }),
  });
  if (!success || !data) return null;
  const { openTime, closeTime } = parseJson(Buffer.from(data), limitsSchema);
  const date = variables.reserveDate;
  return parsePeriod({ startDate: `${date} ${openTime}`, endDate: `${date} ${closeTime}` });
}

async function fetchGroupRooms(
  session: LibrarySession,
  group: z.infer<typeof groupRowSchema>,
  vendorDate: string,
): Promise<StudyRoom[]> {
  const groupId = group.equipmentGroup.id;
  const isBookable = Boolean(group.ebPolicy);
  const roomsQuery = {
    name: 'getEquipmentInfoList',
    variables: { groupId },
    selection: 'equipment { id name }',
  };
  const busyQuery = {
    name: 'getReserveEquipmentList',
    variables: { groupId, startdate: vendorDate },
    selection: 'equipmentCir { equipmentId startDate endDate }',
  };
  const [roomRows, busyRows] = await Promise.all([
    queryRows(session, roomsQuery, roomRowSchema),
    isBookable ? queryRows(session, busyQuery, busyRowSchema) : [],
  ]);
  // The policy belongs to the group, so one room stands for all.
  const equipId = roomRows[0]?.equipment.id;
  const hours =
    isBookable && equipId !== undefined
      ? await fetchHours(session, { groupId, equipId, reserveDate: vendorDate })
      : null;

  return roomRows.map(({ equipment }) => ({
    ...equipment,
    groupId,
    isBookable,
    hours,
    busyIntervals: busyRows
      .filter(row => row.equipmentCir.equipmentId === equipment.id)
      .map(row => parsePeriod(row.equipmentCir)),
  }));
}

export async function fetchStudyRooms(
  session: LibrarySession,
  date: SchoolDate,
): Promise<StudyRoom[]> {
  const groupsQuery = {
    name: 'getEquipmentGroupInfo',
    selection: 'equipmentGroup { id name } ebPolicy { __typename }',
  };
  const rooms: StudyRoom[] = [];
  for (const group of await queryRows(session, groupsQuery, groupRowSchema)) {
    rooms.push(...(await fetchGroupRooms(session, group, toVendorDate(date))));
  }
  return rooms;
}
