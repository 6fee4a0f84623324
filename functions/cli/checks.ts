import { campusLifeChecks } from './campusLife';
import { libraryChecks } from './library';
import { planningChecks } from './planning';
import { recordsChecks } from './records';
import { sisChecks } from './sisChecks';
import { timetableChecks } from './timetable';
import type { PageCheck } from './types';

export const pageChecks: Record<string, PageCheck> = {
  ...sisChecks,
  ...timetableChecks,
  ...recordsChecks,
  ...planningChecks,
  ...libraryChecks,
  ...campusLifeChecks,
};
