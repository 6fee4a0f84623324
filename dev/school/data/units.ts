export interface MockUnit {
  id: string;
  collegeId: string;
  name: string;
  /** Class names are this prefix and the year, e.g. 資科系三. */
  classPrefix: string;
}

export const COLLEGE_NAMES: Record<string, string> = {
  XZ: '人文藝術學院',
  YZ: '理學院',
  ZZ: '體育學院',
  XS: '共同課程',
  WZ: '教育學院',
  UZ: '市政管理學院',
};

export const UNITS: MockUnit[] = [
  { id: '8300', collegeId: 'XZ', name: '視覺藝術學系', classPrefix: '視藝系' },
  { id: '9100', collegeId: 'YZ', name: '資訊科學系', classPrefix: '資科系' },
  { id: '6700', collegeId: 'ZZ', name: '運動健康科學系', classPrefix: '運健系' },
  { id: 'XS00', collegeId: 'XS', name: '通識教育中心', classPrefix: '通識' },
  { id: '1907', collegeId: 'XS', name: '體育室', classPrefix: '體育' },
  { id: '8100', collegeId: 'XZ', name: '中國語文學系', classPrefix: '中語系' },
  { id: '8200', collegeId: 'XZ', name: '音樂學系', classPrefix: '音樂系' },
  { id: '8400', collegeId: 'XZ', name: '英語教學系', classPrefix: '英教系' },
  { id: '8600', collegeId: 'XZ', name: '歷史與地理學系', classPrefix: '史地系' },
  { id: '9200', collegeId: 'YZ', name: '數學系', classPrefix: '數學系' },
  { id: '9300', collegeId: 'YZ', name: '應用物理暨化學系', classPrefix: '物化系' },
  { id: '9400', collegeId: 'YZ', name: '地球環境暨生物資源學系', classPrefix: '地生系' },
  { id: '7100', collegeId: 'WZ', name: '教育學系', classPrefix: '教育系' },
  { id: '7200', collegeId: 'WZ', name: '幼兒教育學系', classPrefix: '幼教系' },
  { id: '7300', collegeId: 'WZ', name: '特殊教育學系', classPrefix: '特教系' },
  { id: '7400', collegeId: 'WZ', name: '心理與諮商學系', classPrefix: '心諮系' },
  { id: '9747', collegeId: 'UZ', name: '城市發展學系', classPrefix: '城發系' },
  { id: '9749', collegeId: 'UZ', name: '衛生福利學系', classPrefix: '衛福系' },
  { id: '9758', collegeId: 'UZ', name: '行銷與管理學系', classPrefix: '行管系' },
  { id: '6500', collegeId: 'ZZ', name: '休閒運動管理學系', classPrefix: '休管系' },
  { id: '6600', collegeId: 'ZZ', name: '舞蹈學系', classPrefix: '舞蹈系' },
];

export const STUDY_YEARS = [1, 2, 3, 4];

/** Unit, degree (14 is the bachelor's), year and section. */
export function buildClassId(unitId: string, year: number): string {
  return `${unitId}14${year}1`;
}

export function getClassName(classId: string): string {
  const unit = UNITS.find(({ id }) => classId.startsWith(id));
  return `${unit?.classPrefix ?? ''}${'一二三四'.charAt(Number(classId[6]) - 1)}`;
}
