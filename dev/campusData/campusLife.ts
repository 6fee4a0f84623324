import { campusLifeData, type CampusLifeData } from '@nextbell/contract/campus/campusLife';

export const devCampusLifeData: CampusLifeData = { ...campusLifeData };
