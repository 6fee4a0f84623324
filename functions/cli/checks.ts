import { timetableChecks } from './timetable';
import { recordsChecks } from './records';
import { planningChecks } from './planning';
import { libraryChecks } from './library';
import { campusLifeChecks } from './campusLife';
import { sisChecks } from './sisChecks';
import type { PageCheck } from './types';

export const pageChecks: Record<string, PageCheck> = {
  ...sisChecks,
  ...timetableChecks,
  ...recordsChecks,
  ...planningChecks,
  ...libraryChecks,
  ...campusLifeChecks,
};
