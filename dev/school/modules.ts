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
];
