import { timetableModule } from './timetable';
import { recordsModule } from './records';
import { planningModule } from './planning';
import { libraryModule } from './library';
import { campusLifeModule } from './campusLife';
import { feedsModule } from './feeds';
import type { SchoolModule } from './module';
import { lookupModule } from './sis/lookups';
import { studentModule } from './sis/student';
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
  campusLifeModule,
];
