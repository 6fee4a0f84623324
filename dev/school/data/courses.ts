// All courses, teachers and times are fictional.

export interface MockCourse {
  code: string;
  classId: string;
  name: string;
  nameEn: string;
  credits: number;
  /** The 類別 column. A course is required if this contains 必修. */
  category: string;
  /** The teacher/time/room cell, one line per teacher. */
  cell: string;
}

type CourseRow = [
  code: string,
  classId: string,
  name: string,
  nameEn: string,
  credits: number,
  category: string,
  cell: string,
];

// prettier-ignore
const ROWS_BY_TERM: Record<string, CourseRow[]> = {
  '113-1': [
    ['0101', '91001411', '計算機概論', 'Introduction to Computer Science', 3, '系定必修', '林示範 (一)2-4(博愛G313)'],
    ['0102', '91001411', 'C程式設計', 'C Programming', 3, '系定必修', '陳範例 (二)6-8(博愛G512電腦教室)'],
    ['0103', '91001411', '微積分(I)', 'Calculus I', 3, '系定選修', '黃假設 (三)2-4(博愛C507)'],
    ['0104', 'XS001411', '國文(一)', 'Chinese I', 2, '共同必修', '周虛構 (四)1-2(博愛C401)'],
    ['0105', 'XS001411', '英文(一)', 'English I', 2, '共同必修', '吳樣本 (五)3-4(博愛C402)'],
    ['0106', '19071411', '桌球', 'Table Tennis', 0, '體育類必修', '鄭模擬 (四)6-7(博愛B106桌球教室)'],
    ['0107', 'XS001411', '哲學與人生', 'Philosophy and Life', 2, '人文與文化思考領域', '周虛構 (二)3-4(博愛C315)'],
    ['0108', '91001411', '網頁程式設計', 'Web Programming', 3, '系定選修', '張演示 (五)6-8(博愛G515電腦教室)'],
    ['0109', '91001411', '服務學習', 'Service Learning', 0, '服務學習類必修', '林示範時間未定(教室未定)'],
  ],
  '113-2': [
    ['0101', '91001411', 'Java程式設計', 'Java Programming', 3, '系定必修', '陳範例 (一)6-8(博愛G512電腦教室)'],
    ['0102', '91001411', '數位電子學', 'Digital Electronics', 3, '系定必修', '李測試 (二)2-4(博愛G415)'],
    ['0103', '91001411', '機率', 'Probability', 3, '系定選修', '黃假設 (三)2-4(博愛C507)'],
    ['0104', 'XS001411', '國文(二)', 'Chinese II', 2, '共同必修', '周虛構 (四)1-2(博愛C401)'],
    ['0105', 'XS001411', '英文(II)', 'English II', 2, '共同必修', '吳樣本 (五)3-4(博愛C402)'],
    ['0106', '19071411', '羽球', 'Badminton', 0, '體育類必修', '鄭模擬 (四)6-7(博愛公誠樓籃球場)'],
    ['0107', 'XS001411', '法律與生活', 'Law and Life', 2, '公民素養與社會探索領域', '許仿真 (二)6-7(博愛C315)'],
    ['0108', '91001411', '程式設計技巧', 'Programming Techniques', 3, '系定選修', '張演示 (五)6-8(博愛G515電腦教室)'],
    ['0109', 'XS001411', '音樂欣賞', 'Music Appreciation', 2, '藝術與美感領域', '何草圖 (三)8-9(博愛M102(演奏廳))'],
  ],
  '114-1': [
    ['0101', '91001421', '組合語言', 'Assembly Language', 3, '系定選修', '李測試 (一)2-4(博愛G513電腦教室)'],
    ['0102', '91001421', '計算機網路', 'Computer Networks', 3, '系定選修', '張演示 (二)6-8(博愛G313)'],
    ['0103', '91001421', '機率', 'Probability', 3, '系定選修', '黃假設 (三)2-4(博愛C507)'],
    ['0104', '91001421', '數位系統設計', 'Digital System Design', 3, '系定必修', '李測試 (四)2-4(博愛G415)'],
    ['0105', '91001421', '資料庫系統', 'Database Systems', 3, '系定選修', '林示範 (五)2-4(博愛G312)'],
    ['0106', '19071421', '網球', 'Tennis', 0, '體育類必修', '鄭模擬 (四)8-9(博愛網球場)'],
    ['0107', 'XS001421', '生命科學導論', 'Introduction to Life Science', 2, '自然、生命與科技領域', '許仿真 (一)6-7(博愛S208)'],
    ['0108', 'XS001421', '臺灣史', 'History of Taiwan', 2, '人文與文化思考領域', '周虛構 (三)6-7(博愛C314)'],
    ['0109', '91001421', '數位電路實驗', 'Digital Circuits Lab', 1, '系定選修', '李測試 (五)6-7(博愛G415)'],
  ],
  '114-2': [
    ['0101', '91001421', '程式設計(II)', 'Programming II', 3, '系定選修', '陳範例 (一)2-4(博愛G512電腦教室)'],
    ['0102', '91001421', '微積分(II)', 'Calculus II', 3, '系定選修', '黃假設 (二)2-4(博愛C507)'],
    ['0103', '91001421', '普通物理', 'General Physics', 2, '系定選修', '許仿真 (三)3-4(博愛S208)'],
    ['0104', '91001421', '服務學習', 'Service Learning', 0, '服務學習類必修', '林示範時間未定(教室未定)'],
    ['0105', '91001421', '系統程式', 'System Programming', 3, '系定選修', '張演示 (四)2-4(博愛G513電腦教室)'],
    ['0106', '91001421', '計算機結構', 'Computer Architecture', 3, '系定選修', '李測試 (四)6-8(博愛G415)'],
    ['0107', 'XS001421', '媒體識讀', 'Media Literacy', 2, '公民素養與社會探索領域', '周虛構 (二)8-9(博愛C315)'],
    ['0108', '91001421', '演算法', 'Algorithms', 3, '系定必修', '林示範 (五)2-4(博愛G312)'],
    ['0109', '83001421', '基礎攝影', 'Basic Photography', 3, '系定選修', '何草圖 (三)6-8(博愛A301)'],
  ],
  '115-1': [
    ['0101', '91001431', '資料結構', 'Data Structures', 3, '系定必修', '林示範 (二)3-4(博愛G312)'],
    ['0102', '91001431', '線性代數', 'Linear Algebra', 3, '系定必修', '黃假設 (二)6-7(博愛C508)'],
    ['0103', 'XS001431', '藝術與社會', 'Art and Society', 2, '藝術與美感領域', '何草圖 (二)8-9(博愛A203)'],
    ['0104', '91001431', '數位邏輯', 'Digital Logic', 3, '系定選修', '李測試 (一)2-4(博愛G415)'],
    ['0105', '91001431', '離散數學', 'Discrete Maths', 3, '系定必修', '黃假設 (三)6-8(博愛G508)'],
    ['0106', '19071431', '游泳', 'Swimming', 0, '體育類必修', '鄭模擬 (三)1-2(博愛游泳池)'],
    ['0107', 'XS001431', '英文(III)', 'English III', 2, '共同必修', '吳樣本 (一)7-8(博愛C402)'],
    ['0108', '91001431', '資料結構實習', 'Data Structures Lab', 1, '系定選修', '(單週)林示範 (四)3-4(博愛G513電腦教室)\n(雙週)陳範例 (四)3-4(博愛G513電腦教室)'],
    ['0109', '91001431', '資訊專題(I)', 'Computing Project I', 1, '系定必修', '各教師時間未定(教室未定)'],
    ['0201', '91001411', '計算機概論', 'Introduction to Computer Science', 3, '系定必修', '林示範 (一)2-4(博愛G313)'],
    ['0202', '91001411', 'C程式設計', 'C Programming', 3, '系定必修', '陳範例 (二)6-8(博愛G512電腦教室)'],
    ['0203', '91001411', '微積分(I)', 'Calculus I', 3, '系定選修', '黃假設 (三)2-4(博愛C507)'],
    ['0204', 'XS001411', '國文(一)', 'Chinese I', 2, '共同必修', '周虛構 (四)1-2(博愛C401)'],
    ['0205', 'XS001411', '英文(一)', 'English I', 2, '共同必修', '吳樣本 (五)3-4(博愛C402)'],
    ['0206', '19071411', '桌球', 'Table Tennis', 0, '體育類必修', '鄭模擬 (四)6-7(博愛B106桌球教室)'],
    ['0301', '83001421', '跨領域身體美學與當代展演實務（含分組合作學習、差異化教學）', 'Interdisciplinary Body Aesthetics; Theory, Practice and Contemporary Performance', 2, '系定選修', '何草圖 (二)3-4(博愛B101舞蹈教室(一))'],
    ['0302', 'XS001421', '統計與生活', 'Everyday Statistics', 2, '自然、生命與科技領域', '黃假設 (二)4-5(博愛CB105D)'],
    ['0303', '67001421', '運動生理學', 'Exercise Physiology', 3, '系定必修', '鄭模擬 (二)6-8(天母B606（50人）)'],
    ['0304', '67001421', '運動傷害防護', 'Athletic Training', 3, '系定必修', '許仿真 (三)11-13(天母Bb204田徑投擲室內練習場)'],
    ['0305', '67001421', '戶外領導', 'Outdoor Leadership', 2, '系定選修', '鄭模擬 (六)2-4(天母校外場地)'],
    ['0306', '67001421', '大學生活學習與輔導', 'University Life and Guidance', 0, '共同必修', '(單週)許仿真 (一)6-7(天母C311a教室)'],
    ['0307', '67001421', '運動營養學', '', 2, '系定選修', '教師未定 (四)1,3(教室未定)'],
    ['0308', '67001421', '體適能評估', 'Fitness Assessment', 2, '系定必修', '(雙週)鄭模擬 (五)3-4(天母D403（50人）) (五)3-4(天母E3樓羽球場)'],
    ['0309', 'XS001421', '電影與文學', 'Film and Literature', 2, '人文與文化思考領域', '周虛構 (三)3-4(博愛C314)'],
    ['', '67001421', '專題研究', 'Research Project', 2, '系定選修', '各教師時間未定(天母D508運動科技分析中心)'],
  ],
  '115-2': [
    ['0101', '91001431', '作業系統', 'Operating Systems', 3, '系定必修', '張演示 (一)2-4(博愛G312)'],
    ['0102', '91001431', '人工智慧概論', 'Introduction to AI', 3, '系定選修', '林示範 (二)6-8(博愛G313)'],
    ['0103', '91001431', '自動機與形式語言', 'Automata and Formal Languages', 3, '系定選修', '黃假設 (四)2-4(博愛C508)'],
    ['0104', '91001431', '資訊專題(II)', 'Computing Project II', 1, '系定選修', '各教師時間未定(教室未定)'],
    ['0201', '91001411', 'Java程式設計', 'Java Programming', 3, '系定必修', '陳範例 (一)6-8(博愛G512電腦教室)'],
    ['0202', '91001411', '數位電子學', 'Digital Electronics', 3, '系定必修', '李測試 (二)2-4(博愛G415)'],
    ['0301', '67001421', '運動處方', 'Exercise Prescription', 3, '系定必修', '鄭模擬 (一)2-4(天母B606（50人）)'],
  ],
};

/** The courses that the test students are enrolled in. */
export function listEnrollableCourses(termId: string): MockCourse[] {
  return (ROWS_BY_TERM[termId] ?? []).map(
    ([code, classId, name, nameEn, credits, category, cell]) => ({
      code,
      classId,
      name,
      nameEn,
      credits,
      category,
      cell,
    }),
  );
}

export function getCampusName(course: MockCourse): string {
  return course.cell.includes('天母') || course.classId.startsWith('6') ? '天母' : '博愛';
}

export function getRequirement(course: MockCourse): string {
  return course.category.includes('必修') ? '必修' : '選修';
}

export function getSyllabusKey(course: MockCourse): string {
  return `${course.classId},${course.code.padStart(5, '0')}.01`;
}

/** Includes empty and future terms, as the real list does. */
export const TERM_IDS = [
  '112-2',
  '113-1',
  '113-2',
  '114-1',
  '114-2',
  '114-3',
  '115-1',
  '115-2',
  '115-5',
];
