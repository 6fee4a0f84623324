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
};

export const UNITS: MockUnit[] = [
  { id: '8300', collegeId: 'XZ', name: '視覺藝術學系', classPrefix: '視藝系' },
  { id: '9100', collegeId: 'YZ', name: '資訊科學系', classPrefix: '資科系' },
  { id: '6700', collegeId: 'ZZ', name: '運動健康科學系', classPrefix: '運健系' },
  { id: 'XS00', collegeId: 'XS', name: '通識教育中心', classPrefix: '通識' },
  { id: '1907', collegeId: 'XS', name: '體育室', classPrefix: '體育' },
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
