import type { PersonalServices } from '@/device/personal';

export const personalServices: PersonalServices = {};
