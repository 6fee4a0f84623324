import type { SchoolModule } from '../module';

export const planningModule: SchoolModule = {};
