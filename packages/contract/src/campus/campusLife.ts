export type CampusLifeData = object;

export const campusLifeData: CampusLifeData = {};
