import type { SchoolModule } from '../module';

export const timetableModule: SchoolModule = {};
