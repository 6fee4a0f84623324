import { campusLifeReaders } from './campusLife';
import { feedReaders } from './feedReaders';
import { libraryReaders } from './library';
import { planningReaders } from './planning';
import { recordsReaders } from './records';
import { sisReaders } from './sisReaders';
import { timetableReaders } from './timetable';
import type { Reader } from './types';

export const readers: Record<string, Reader> = {
  ...sisReaders,
  ...feedReaders,
  ...timetableReaders,
  ...recordsReaders,
  ...planningReaders,
  ...libraryReaders,
  ...campusLifeReaders,
};
