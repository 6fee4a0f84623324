import type { LocalizedText } from '../text';
import type { CampusId, Position } from './types';

/** In schematic units. `y` grows southward. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Footprint extends Rectangle {
  /** The building letter, or a word for a sports ground. */
  id: string;
  /** Short enough to label the map. */
  name: LocalizedText;
}

/** A north-up schematic that is not to scale. Coordinates derived from it are estimates. */
export interface CampusLayout {
  /** The position of the schematic's top left corner. */
  origin: Position;
  degreesPerUnit: Position;
  buildings: Footprint[];
  grounds: Footprint[];
}

function createFootprint(
  id: string,
  zh: string,
  en: string,
  [x, y, width, height]: [number, number, number, number],
): Footprint {
  return { id, name: { zh, en }, x, y, width, height };
}

export const campusLayouts: Record<CampusId, CampusLayout> = {
  A: {
    origin: { lat: 25.037049, lng: 121.512285 },
    degreesPerUnit: { lat: 1.75e-6, lng: 2.02e-6 },
    buildings: [
      createFootprint('A', '藝術館', 'Art', [880, 250, 175, 280]),
      createFootprint('B', '中正堂', 'Zhongzheng', [735, 745, 325, 165]),
      createFootprint('C', '勤樸樓', 'Qinpu', [180, 65, 510, 155]),
      createFootprint('G', '公誠樓', 'Gongcheng', [800, 575, 315, 150]),
      createFootprint('L', '圖書館', 'Library', [145, 660, 190, 190]),
      createFootprint('M', '音樂館', 'Music', [1062, 250, 70, 280]),
      createFootprint('R', '學生宿舍', 'Dormitory', [730, 50, 400, 180]),
      createFootprint('S', '科學館', 'Science', [160, 290, 190, 175]),
      createFootprint('T', '行政大樓', 'Admin', [350, 555, 435, 110]),
    ],
    grounds: [createFootprint('track', '田徑場', 'Track', [384, 237, 484, 282])],
  },
  B: {
    origin: { lat: 25.116823, lng: 121.529162 },
    degreesPerUnit: { lat: 4.784e-6, lng: 1.0672e-5 },
    buildings: [
      createFootprint('A', '體育館', 'Gymnasium', [450, 194, 130, 84]),
      createFootprint('B', '鴻坦樓', 'Hong-Tan', [620, 204, 84, 62]),
      createFootprint('C', '行政大樓', 'Admin', [714, 212, 46, 78]),
      createFootprint('D', '科資大樓', 'Science', [714, 290, 46, 78]),
      createFootprint('E', '詩欣館', 'Shih-Hsin', [696, 430, 46, 140]),
    ],
    grounds: [
      createFootprint('track', '田徑場', 'Track', [540, 312, 92, 180]),
      createFootprint('lawn', '多功能草坪', 'Lawn', [438, 312, 88, 146]),
      createFootprint('baseball', '棒球場', 'Baseball', [230, 468, 176, 160]),
      createFootprint('basketball', '籃球場', 'Basketball', [426, 496, 60, 76]),
      createFootprint('tennis', '網球場', 'Tennis', [498, 530, 130, 54]),
    ],
  },
};
