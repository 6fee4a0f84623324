import type { SchoolModule } from '../module';

export const campusLifeModule: SchoolModule = {};
