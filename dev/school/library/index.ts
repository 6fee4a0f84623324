import type { SchoolModule } from '../module';

export const libraryModule: SchoolModule = {};
