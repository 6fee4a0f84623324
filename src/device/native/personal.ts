import type { PersonalServices } from '../personal';

export const personalServices: PersonalServices = {};
