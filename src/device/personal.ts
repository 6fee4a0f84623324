export type PersonalServices = object;
