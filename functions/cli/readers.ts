import { timetableReaders } from './timetable';
import { recordsReaders } from './records';
import { planningReaders } from './planning';
import { libraryReaders } from './library';
import { campusLifeReaders } from './campusLife';
import { feedReaders } from './feedReaders';
import { sisReaders } from './sisReaders';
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
