import type { BellTimes, Campus, CampusId, Landmark } from './types';

function createLandmark(id: string, zh: string, en: string, lat: number, lng: number): Landmark {
  return { id, name: { zh, en }, position: { lat, lng } };
}

const DAYTIME_BELL_TIMES: BellTimes = [
  ['08:10', '09:00'],
  ['09:10', '10:00'],
  ['10:10', '11:00'],
  ['11:10', '12:00'],
  ['12:10', '13:00'],
  ['13:10', '14:00'],
  ['14:10', '15:00'],
  ['15:10', '16:00'],
  ['16:10', '17:00'],
];

const TIANMU_BELL_TIMES: BellTimes = [
  ...DAYTIME_BELL_TIMES,
  ['17:10', '18:00'],
  ['18:30', '19:15'],
  ['19:15', '20:00'],
  ['20:20', '21:05'],
  ['21:05', '21:50'],
];

// Building positions are the centers of the footprints in layouts.ts, and so are estimates, except
// Tianmu A and E. See docs/school.md for sources.
export const campuses: Record<CampusId, Campus> = {
  A: {
    name: { zh: '博愛', en: 'Bo’ai' },
    position: { lat: 25.03611, lng: 121.51361 },
    bellTimes: [
      ...DAYTIME_BELL_TIMES,
      ['17:10', '18:00'],
      ['18:10', '19:00'],
      ['19:10', '20:00'],
      ['20:10', '21:00'],
      ['21:10', '22:00'],
    ],
    eveningProgramBellTimes: [
      ...DAYTIME_BELL_TIMES,
      ['17:30', '18:20'],
      ['18:30', '19:15'],
      ['19:15', '20:00'],
      ['20:10', '20:55'],
      ['20:55', '21:40'],
    ],
    buildings: [
      createLandmark('A', '藝術館', 'Art Building', 25.03637, 121.51424),
      createLandmark('B', '中正堂', 'Zhongzheng Hall', 25.0356, 121.5141),
      createLandmark('C', '勤樸樓', 'Qinpu Building', 25.0368, 121.51316),
      createLandmark('G', '公誠樓', 'Gongcheng Building', 25.03591, 121.51422),
      createLandmark('L', '圖書館', 'Library', 25.03573, 121.51277),
      createLandmark('M', '音樂館', 'Music Building', 25.03637, 121.5145),
      createLandmark('R', '學生宿舍', 'Dormitory', 25.0368, 121.51416),
      createLandmark('S', '科學館', 'Science Building', 25.03639, 121.5128),
      createLandmark('T', '行政大樓', 'Administration Building', 25.03598, 121.51343),
    ],
    bikeStations: [
      createLandmark('500106055', '臺北市立大學(博愛校區)', 'Bo’ai campus', 25.03545, 121.51327),
      createLandmark('500106054', '法務部', 'Ministry of Justice', 25.03705, 121.51249),
      createLandmark(
        '500106137',
        '捷運小南門站(3號出口)',
        'Xiaonanmen exit 3',
        25.03532,
        121.51117,
      ),
      createLandmark(
        '500106146',
        '捷運中正紀念堂站(7號出口)',
        'C.K.S. Memorial Hall exit 7',
        25.03465,
        121.5156,
      ),
    ],
    busPoles: [
      createLandmark('1878', '臺北市立大學', 'University of Taipei', 25.035465, 121.513763),
      createLandmark('1912', '市立大學附小', 'Affiliated Elementary', 25.036463, 121.514976),
      createLandmark('6713', '一女中(公園)', 'First Girls High School', 25.036829, 121.515137),
      createLandmark('1976', '捷運小南門站', 'Xiaonanmen station', 25.035137, 121.511946),
      createLandmark('1165603392', '捷運小南門站', 'Xiaonanmen station', 25.035233, 121.51163),
    ],
    metroStations: [
      createLandmark('G11', '小南門', 'Xiaonanmen', 25.035619, 121.510798),
      createLandmark('R08', '中正紀念堂', 'C.K.S. Memorial Hall', 25.032767, 121.518273),
      createLandmark('G10', '中正紀念堂', 'C.K.S. Memorial Hall', 25.032767, 121.518273),
    ],
  },
  B: {
    name: { zh: '天母', en: 'Tianmu' },
    position: { lat: 25.115694, lng: 121.534658 },
    bellTimes: TIANMU_BELL_TIMES,
    eveningProgramBellTimes: TIANMU_BELL_TIMES,
    buildings: [
      createLandmark('A', '體育館', 'Gymnasium', 25.115694, 121.534658),
      createLandmark('B', '鴻坦樓', 'Hong-Tan Building', 25.1157, 121.53623),
      createLandmark('C', '行政大樓', 'Administration Building', 25.11562, 121.53703),
      createLandmark('D', '科資大樓', 'Science & Information Building', 25.11525, 121.53703),
      createLandmark('E', '詩欣館', 'Shih-Hsin Hall', 25.114431, 121.536835),
    ],
    bikeStations: [
      createLandmark('500104009', '臺北市立大學(天母校區)', 'Tianmu campus', 25.11356, 121.53718),
      createLandmark('500104079', '東山路110巷口', 'Dongshan Rd. Lane 110', 25.11306, 121.53945),
      createLandmark(
        '500104115',
        '臺北市立大學(忠誠路二段207巷)',
        'Zhongcheng Rd. Lane 207',
        25.11642,
        121.53743,
      ),
      createLandmark('500104008', '天母運動公園', 'Tianmu Sports Park', 25.11633, 121.53414),
    ],
    busPoles: [
      createLandmark('3950', '天母棒球場(忠誠)', 'Tianmu Baseball Stadium', 25.11328, 121.53189),
      createLandmark('3951', '天母棒球場(忠誠)', 'Tianmu Baseball Stadium', 25.114208, 121.532198),
      createLandmark('4994', '士東路', 'Shidong Rd.', 25.113461, 121.536781),
      createLandmark('587', '士東路', 'Shidong Rd.', 25.113196, 121.53663),
      createLandmark('949', '職能發展學院二', 'Vocational Institute 2', 25.112967, 121.539389),
      createLandmark(
        '1165604847',
        '職能發展學院二',
        'Vocational Institute 2',
        25.113281,
        121.539439,
      ),
    ],
    metroStations: [
      createLandmark('R17', '芝山', 'Zhishan', 25.102718, 121.522546),
      createLandmark('R18', '明德', 'Mingde', 25.109815, 121.518785),
    ],
  },
};
