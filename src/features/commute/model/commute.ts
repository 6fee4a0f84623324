import { campusIdSchema, type CampusData, type CampusId } from '@nextbell/contract';
import * as z from 'zod/mini';
import { estimateTravelMinutes } from '@/shared/schedule/travel';
import { defineRecord } from '@/shared/storage/record';

/** The estimate models city transit and means nothing for a longer journey. */
export const MAX_COMMUTE_MINUTES = 180;

const commuteSchema = z.object({
  home: z.nullable(z.object({ lat: z.number(), lng: z.number() })),
  overrideMinutes: z.record(campusIdSchema, z.nullable(z.int())),
});
export type Commute = z.infer<typeof commuteSchema>;

export const commuteRecord = defineRecord({
  key: 'commute',
  version: 1,
  schema: commuteSchema,
  initialValue: { home: null, overrideMinutes: { A: null, B: null } },
});

export function estimateCommuteMinutes(
  campusData: CampusData,
  { home }: Commute,
  campusId: CampusId,
): number | null {
  const minutes = home && estimateTravelMinutes(home, campusData.campuses[campusId].position);
  return minutes !== null && minutes <= MAX_COMMUTE_MINUTES ? minutes : null;
}

/** Null if the student has set neither a home nor a travel time. */
export function getCommuteMinutes(
  campusData: CampusData,
  commute: Commute,
  campusId: CampusId,
): number | null {
  return commute.overrideMinutes[campusId] ?? estimateCommuteMinutes(campusData, commute, campusId);
}
