import { calendar, getOfficialTermId } from './calendar';
import { campuses } from './campuses';
import { campusLifeData } from './campusLife';
import { libraryData } from './library';
import { placesData } from './places';
import { recordsData } from './records';
import type { CampusData } from './types';

export const campusData: CampusData = {
  schoolName: { zh: '臺北市立大學', en: 'University of Taipei' },
  links: {
    website: 'https://www.utaipei.edu.tw/',
    sis: 'https://my.utaipei.edu.tw/utaipei/index_sky.html',
    calendar: 'https://adeva.utaipei.edu.tw/p/412-1061-73.php',
    closures: 'https://www.dgpa.gov.tw/typh/daily/nds.html',
  },
  campuses,
  metroLines: {
    G: { name: { zh: '松山新店線', en: 'Green line' }, color: 'green' },
    R: { name: { zh: '淡水信義線', en: 'Red line' }, color: 'red' },
  },
  calendar,
  getOfficialTermId,
  shuttle: null,
  campusLife: campusLifeData,
  places: placesData,
  records: recordsData,
  library: libraryData,
};
