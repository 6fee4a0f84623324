import { feedsModule } from './feeds';
import { libraryModule } from './library';
import type { SchoolModule } from './module';
import { planningModule } from './planning';
import { recordsModule } from './records';
import { lookupModule } from './sis/lookups';
import { studentModule } from './sis/student';
import { timetableModule } from './timetable';
import { websiteModule } from './website';

export const schoolModules: SchoolModule[] = [
  studentModule,
  lookupModule,
  feedsModule,
  websiteModule,
  timetableModule,
  recordsModule,
  planningModule,
  libraryModule,
];
