import { authHandlers } from './auth/handlers';
import { campusLifeHandlers } from './campusLife/handlers';
import { feedHandlers } from './feeds/handlers';
import type { Handler } from './handler';
import { libraryHandlers } from './library/handlers';
import { planningHandlers } from './planning/handlers';
import { recordsHandlers } from './records/handlers';
import { sisHandlers } from './sis/handlers';
import { timetableHandlers } from './timetable/handlers';

export const handlers: Handler[] = [
  ...authHandlers,
  ...sisHandlers,
  ...feedHandlers,
  ...timetableHandlers,
  ...recordsHandlers,
  ...planningHandlers,
  ...libraryHandlers,
  ...campusLifeHandlers,
];
