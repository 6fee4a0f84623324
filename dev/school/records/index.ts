import type { SchoolModule } from '../module';

export const recordsModule: SchoolModule = {};
