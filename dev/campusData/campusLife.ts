import { campusLifeData, type CampusLifeData } from '@nextbell/contract/campus/campusLife';
import { SCHOOL_URL } from '../environment';

export const devCampusLifeData: CampusLifeData = {
  ...campusLifeData,
  getPageUrl: ({ site, path }) => `${SCHOOL_URL}/pages/${site}?path=${path}`,
  chatGroups: [
    {
      name: { zh: '範例二手書交流', en: 'Example textbook swap' },
      url: `${SCHOOL_URL}/pages/textbook-chat`,
    },
    {
      name: { zh: '範例租屋情報', en: 'Example housing chat' },
      url: `${SCHOOL_URL}/pages/housing-chat`,
    },
  ],
};
