import type { SchoolModule } from './module';
import { lookupModule } from './sis/lookups';
import { studentModule } from './sis/student';

export const schoolModules: SchoolModule[] = [studentModule, lookupModule];
