import { timetableHandlers } from './timetable/handlers';
import { recordsHandlers } from './records/handlers';
import { planningHandlers } from './planning/handlers';
import { libraryHandlers } from './library/handlers';
import { campusLifeHandlers } from './campusLife/handlers';
import { authHandlers } from './auth/handlers';
import { feedHandlers } from './feeds/handlers';
import type { Handler } from './handler';
import { sisHandlers } from './sis/handlers';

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
