import type { CourseList, Curriculum, Threshold } from './curricula';

// The College of Science, for students outside teacher education. No other college's rules are known.

/** Builds a list from space-separated course names, grouped by their credits. */
function listCourses(namesByCredits: Record<number, string>): CourseList {
  return Object.fromEntries(
    Object.entries(namesByCredits).flatMap(([credits, names]) =>
      names.split(' ').map(name => [name, Number(credits)] as const),
    ),
  );
}

const COLLEGE_ELECTIVE: Threshold = {
  id: 'collegeElective',
  name: { zh: '自由選修含理學院課程 3 學分', en: '3 free credits from the College of Science' },
};

function buildComputerScience(entryYears: number[], changingElectives: string): Curriculum {
  return {
    id: 'computerScience',
    departmentPattern: /資訊科學/,
    name: { zh: '資訊科學系', en: 'Computer Science' },
    entryYears,
    requiredCredits: 31,
    electiveCredits: 54,
    requiredCourses: listCourses({
      3: '計算機概論 Java程式設計 離散數學 C程式設計 資料結構 數位電子學 線性代數 演算法 數位系統設計 作業系統',
      1: '資訊專題(一)',
    }),
    compulsoryElectives: listCourses({
      3: `微積分(一) 機率 計算機網路 系統程式 組合語言 計算機結構 自動機與形式語言 資料庫系統 ${changingElectives}`,
      1: '數位電路實驗 資訊專題(二)',
    }),
    lastServiceLearningYear: 113,
    thresholds: [COLLEGE_ELECTIVE],
  };
}

const APPLIED_SCIENCE_TRACKS = {
  physics: {
    departmentPattern: /應用物理暨化學(?!.*應用化學組)/,
    name: { zh: '物化系電子物理組', en: 'Applied Physics' },
    courses: listCourses({
      3: '物理數學(一) 物理數學(二) 電磁學(一) 電磁學(二) 光學 光電子學 近代物理 電子學(一) 電子學(二) 固態物理(一)',
      1: '普通物理實驗(一) 普通物理實驗(二) 電磁學實驗 光學實驗 近代物理實驗 電子學實驗(一) 電子學實驗(二)',
    }),
  },
  chemistry: {
    departmentPattern: /應用物理暨化學(?!.*電子物理組)/,
    name: { zh: '物化系應用化學組', en: 'Applied Chemistry' },
    courses: listCourses({
      3: '分析化學(一) 有機化學(一) 有機化學(二) 物理化學(一) 物理化學(二) 物理化學(三) 材料科學 無機化學(一) 無機化學(二) 儀器分析(一)',
      1: '普通化學實驗(一) 普通化學實驗(二) 有機化學實驗(一) 有機化學實驗(二) 物理化學實驗(一) 物理化學實驗(二)',
    }),
  },
};
const MAJOR_CREDITS = 85;

function buildAppliedScience(
  id: keyof typeof APPLIED_SCIENCE_TRACKS,
  entryYears: number[],
  requiredCredits: number,
  changingCourses: Record<number, string>,
): Curriculum {
  const { courses, ...track } = APPLIED_SCIENCE_TRACKS[id];
  return {
    ...track,
    id,
    entryYears,
    requiredCredits,
    electiveCredits: MAJOR_CREDITS - requiredCredits,
    requiredCourses: {
      ...listCourses({ 3: '普通物理學(一) 普通物理學(二) 普通化學(一) 普通化學(二)' }),
      ...courses,
      ...listCourses(changingCourses),
    },
    compulsoryElectives: {},
    lastServiceLearningYear: 114,
    thresholds: [COLLEGE_ELECTIVE],
  };
}

const EARLY_MATHEMATICS: Curriculum = {
  id: 'mathematics',
  departmentPattern: /數學系/,
  name: { zh: '數學系', en: 'Mathematics' },
  entryYears: [111, 112],
  requiredCredits: 36,
  // The handbook asks for 64, of which at most 15 can come from outside the department.
  electiveCredits: 49,
  requiredCourses: listCourses({
    4: '微積分(一) 微積分(二) 高等微積分(一)',
    3: '線性代數(一) 線性代數(二) 計算機概論 基礎數學 代數學(一) 機率論 統計學 C語言程式設計',
  }),
  compulsoryElectives: {},
  lastServiceLearningYear: 112,
  thresholds: [],
};

const MATHEMATICS_TRACK_NAMES = {
  computing: { zh: '數學與科學計算領域', en: 'Mathematics: scientific computing' },
  dataScience: { zh: '數據科學領域', en: 'Mathematics: data science' },
  education: { zh: '數學教育領域', en: 'Mathematics: education' },
};

function buildMathematics(
  track: keyof typeof MATHEMATICS_TRACK_NAMES,
  entryYears: number[],
  compulsoryElectives: Record<number, string>,
): Curriculum[] {
  return entryYears.map(entryYear => ({
    ...EARLY_MATHEMATICS,
    id: `mathematics/${track}`,
    name: MATHEMATICS_TRACK_NAMES[track],
    entryYears: [entryYear],
    requiredCredits: 20,
    electiveCredits: 65,
    requiredCourses: listCourses({
      4: '微積分(一) 微積分(二)',
      3: `線性代數(一) 線性代數(二) 資訊科學與科學計算 ${entryYear === 113 ? 'C語言' : 'Python'}程式設計`,
    }),
    compulsoryElectives: listCourses(compulsoryElectives),
  }));
}

/** Returns the earth science track and the life science track. */
function buildEarthAndLife(
  entryYears: number[],
  projectCourses: Record<number, string>,
  molecularBiologyCourses: Record<number, string>,
): Curriculum[] {
  const sharedCourses = {
    ...listCourses({
      3: '普通生物學(一) 普通生物學(二) 地球科學(一) 地球科學(二) 資料處理與分析 基礎生態學',
      2: '環境影響評估',
      1: '普通生物學實驗 地球科學實驗',
    }),
    ...listCourses(projectCourses),
  };
  const tracks = [
    {
      id: 'earthScience',
      name: { zh: '地生系地球科學領域', en: 'Earth Science' },
      courses: listCourses({ 3: '地質學 氣象學', 2: '地球環境變遷 衛星遙測學 海洋學 地球歷史' }),
    },
    {
      id: 'lifeScience',
      name: { zh: '地生系生命科學領域', en: 'Life Science' },
      courses: {
        ...listCourses({ 3: '生物化學 脊椎動物學 遺傳學(含實驗)' }),
        ...listCourses(molecularBiologyCourses),
      },
    },
  ];
  return tracks.map(({ courses, ...track }) => ({
    ...track,
    departmentPattern: /地球環境暨生物資源/,
    entryYears,
    requiredCredits: 38,
    electiveCredits: 47,
    requiredCourses: { ...sharedCourses, ...courses },
    compulsoryElectives: {},
    lastServiceLearningYear: 114,
    thresholds: [COLLEGE_ELECTIVE],
  }));
}

const APPLIED_PROJECTS = '應用科學專題(一) 應用科學專題(二)';
const MATERIALS_LABS = '材料科學實驗(一) 材料科學實驗(二)';
const NUMBERED_MOLECULAR_BIOLOGY = { 3: '分子生物學(一)', 2: '分子生物學(二)' };

export const curricula: Curriculum[] = [
  buildComputerScience([111, 112], 'Java軟體實務 人工智慧概論'),
  buildComputerScience([113, 114], '程式設計技巧 人工智慧概論'),
  buildComputerScience([115], '程式設計技巧 人工智慧'),
  buildAppliedScience('physics', [111, 112, 113, 114], 60, {
    3: '力學(一) 半導體元件物理 固態物理(二)',
    1: APPLIED_PROJECTS,
  }),
  buildAppliedScience('physics', [115], 60, {
    3: '微積分(一) 微積分(二) 半導體物理',
    2: '力學(一)',
  }),
  buildAppliedScience('chemistry', [111, 112], 61, {
    3: '化學數學(一) 生物化學(一)',
    1: `${APPLIED_PROJECTS} ${MATERIALS_LABS} 分析化學實驗(一) 儀器分析實驗(一) 生物化學實驗(一)`,
  }),
  buildAppliedScience('chemistry', [113, 114], 61, {
    3: '化學數學(一) 生物化學(一)',
    1: `${APPLIED_PROJECTS} ${MATERIALS_LABS} 分析化學實驗 儀器分析實驗 生物化學實驗`,
  }),
  buildAppliedScience('chemistry', [115], 60, {
    3: '微積分(一) 微積分(二) 生物化學',
    2: '化學數學(一)',
    1: '儀器分析實驗',
  }),
  EARLY_MATHEMATICS,
  ...buildMathematics('computing', [113, 114, 115], { 4: '高等微積分(一)', 3: '代數學(一)' }),
  ...buildMathematics('dataScience', [113, 114], { 3: '統計學(一) 統計學(二)' }),
  ...buildMathematics('dataScience', [115], { 3: '統計與生活 人工智慧及其應用' }),
  ...buildMathematics('education', [113, 114], { 3: '數學導論' }),
  ...buildEarthAndLife(
    [111, 112],
    { 1: '專題研究(一)|專業實習(一) 專題研究(二)|專業實習(二)' },
    NUMBERED_MOLECULAR_BIOLOGY,
  ),
  ...buildEarthAndLife([113], { 2: '專題研究|專業實習' }, NUMBERED_MOLECULAR_BIOLOGY),
  ...buildEarthAndLife([114, 115], { 2: '書報討論' }, { 3: '分子生物學概論', 2: '分子生物學特論' }),
];
