import type { MockCourse } from '../data/courses';

// All courses, teachers and times are fictional.

/** Keyed by unit id. Each topic is its Chinese name, a space and its English name. */
// prettier-ignore
export const TOPICS_BY_UNIT: Record<string, string[]> = {
  '9100': ['機器學習 Machine Learning', '資訊安全 Information Security', '電腦圖學 Computer Graphics', '軟體工程 Software Engineering', '雲端運算 Cloud Computing'],
  '8300': ['素描 Drawing', '油畫 Oil Painting', '版畫 Printmaking', '雕塑 Sculpture', '水墨 Ink Painting', '藝術史 Art History', '平面設計 Graphic Design', '策展 Curating', '陶藝 Ceramics'],
  '8100': ['古典詩 Classical Poetry', '現代小說 Modern Fiction', '文字學 Chinese Etymology', '聲韻學 Chinese Phonology', '臺灣文學 Taiwanese Literature', '書法 Calligraphy', '兒童文學 Children’s Literature', '戲曲 Chinese Opera', '修辭學 Rhetoric'],
  '8200': ['和聲學 Harmony', '對位法 Counterpoint', '合唱 Choral Singing', '指揮 Conducting', '室內樂 Chamber Music', '音樂史 Music History', '作曲 Composition', '爵士樂 Jazz', '錄音 Sound Recording'],
  '8400': ['語言學 Linguistics', '英國文學 British Literature', '美國文學 American Literature', '翻譯 Translation', '口譯 Interpreting', '學術寫作 Academic Writing', '語音學 Phonetics', '演說 Public Speaking', '西洋戲劇 Western Drama'],
  '8600': ['世界史 World History', '東亞史 East Asian History', '人文地理 Human Geography', '地圖學 Cartography', '口述歷史 Oral History', '考古學 Archaeology', '文化資產 Cultural Heritage', '海洋史 Maritime History', '博物館學 Museum Studies'],
  '9200': ['線性代數 Linear Algebra', '數論 Number Theory', '拓樸學 Topology', '微分方程 Differential Equations', '數值分析 Numerical Analysis', '統計學 Statistics', '幾何學 Geometry', '圖論 Graph Theory'],
  '9300': ['力學 Mechanics', '電磁學 Electromagnetism', '光學 Optics', '量子物理 Quantum Physics', '有機化學 Organic Chemistry', '分析化學 Analytical Chemistry', '熱力學 Thermodynamics', '材料科學 Materials Science', '半導體 Semiconductors'],
  '9400': ['生態學 Ecology', '地質學 Geology', '氣象學 Meteorology', '遺傳學 Genetics', '海洋學 Oceanography', '植物學 Botany', '動物學 Zoology', '微生物學 Microbiology', '遙測 Remote Sensing'],
  '7100': ['教育哲學 Philosophy of Education', '課程設計 Curriculum Design', '班級經營 Classroom Management', '學習評量 Learning Assessment', '教育行政 School Administration', '比較教育 Comparative Education', '教學科技 Educational Technology', '閱讀教育 Reading Education', '實驗教育 Alternative Education'],
  '7200': ['幼兒發展 Child Development', '幼兒遊戲 Children’s Play', '親職教育 Parent Education', '繪本 Picture Books', '幼兒音樂 Early Years Music', '幼兒健康 Child Health', '行為觀察 Behaviour Observation', '幼兒科學 Early Years Science', '托育政策 Childcare Policy'],
  '7300': ['融合教育 Inclusive Education', '資優教育 Gifted Education', '手語 Sign Language', '輔助科技 Assistive Technology', '早期療育 Early Intervention', '學習障礙 Learning Disabilities', '語言治療 Speech Therapy', '行為支持 Behaviour Support', '點字 Braille'],
  '7400': ['認知心理學 Cognitive Psychology', '社會心理學 Social Psychology', '團體諮商 Group Counselling', '心理測驗 Psychological Testing', '生涯輔導 Career Guidance', '家族治療 Family Therapy', '人格理論 Personality Theory', '神經科學 Neuroscience', '正向心理學 Positive Psychology'],
  '9747': ['都市計畫 Urban Planning', '運輸規劃 Transport Planning', '住宅政策 Housing Policy', '景觀設計 Landscape Design', '都市更新 Urban Renewal', '社區營造 Community Building', '土地經濟 Land Economics', '防災規劃 Disaster Planning', '智慧城市 Smart Cities'],
  '9749': ['公共衛生 Public Health', '社會工作 Social Work', '長期照顧 Long-Term Care', '流行病學 Epidemiology', '社會保險 Social Insurance', '老人學 Gerontology', '醫務管理 Health Administration', '健康促進 Health Promotion', '社會政策 Social Policy'],
  '9758': ['行銷管理 Marketing', '會計學 Accounting', '經濟學 Economics', '財務管理 Finance', '消費者行為 Consumer Behaviour', '品牌策略 Brand Strategy', '電子商務 E-Commerce', '創業管理 Entrepreneurship', '組織行為 Organisational Behaviour'],
  '6700': ['解剖學 Anatomy', '生物力學 Biomechanics', '肌力訓練 Strength Training', '運動心理學 Sport Psychology', '運動按摩 Sports Massage', '動作分析 Motion Analysis', '復健醫學 Rehabilitation', '運動生化 Exercise Biochemistry'],
  '6500': ['賽會管理 Event Management', '觀光規劃 Tourism Planning', '運動行銷 Sport Marketing', '場館經營 Venue Operations', '休閒社會學 Sociology of Leisure', '運動傳播 Sport Media', '運動法規 Sport Law', '探索教育 Adventure Education', '水域遊憩 Water Recreation'],
  '6600': ['芭蕾 Ballet', '現代舞 Modern Dance', '編舞 Choreography', '舞蹈史 Dance History', '即興 Improvisation', '街舞 Street Dance', '舞台設計 Stage Design', '民族舞 Folk Dance', '舞蹈科學 Dance Science'],
};

/** `*` stands for the topic. Two patterns per study year. */
export const NAME_PATTERNS = [
  ['*導論', 'Introduction to *'],
  ['*', '*'],
  ['*實務', '* in Practice'],
  ['*工作坊', '* Workshop'],
  ['進階*', 'Advanced *'],
  ['*專題', 'Topics in *'],
  ['*研討(一)', '* Seminar I'],
  ['*獨立研究', 'Independent Study in *'],
] as const;

// prettier-ignore
export const GENERAL_TOPICS_BY_CATEGORY: Record<string, string[]> = {
  藝術與美感領域: ['建築之美 The Beauty of Architecture', '劇場欣賞 Theatre Appreciation', '生活美學 Everyday Aesthetics', '世界音樂 World Music', '動畫藝術 The Art of Animation'],
  人文與文化思考領域: ['神話與文化 Myth and Culture', '飲食文化 Food and Culture', '邏輯思考 Critical Thinking', '臺北學 Taipei Studies', '旅行文學 Travel Writing'],
  公民素養與社會探索領域: ['性別與社會 Gender and Society', '個人理財 Personal Finance', '民主與人權 Democracy and Human Rights', '國際關係 International Relations', '人際溝通 Interpersonal Communication'],
  '自然、生命與科技領域': ['認識星空 Exploring the Night Sky', '氣候變遷 Climate Change', '食品安全 Food Safety', '能源與永續 Energy and Sustainability', '大腦與生活 The Everyday Brain'],
  共同選修: ['基礎日語 Basic Japanese', '基礎韓語 Basic Korean', '基礎西班牙語 Basic Spanish'],
};

export const SPORTS = [
  '籃球 Basketball',
  '排球 Volleyball',
  '瑜珈 Yoga',
  '太極拳 Tai Chi',
  '飛盤 Frisbee',
];

function createScenarioCourse(
  code: string,
  name: string,
  nameEn: string,
  cell: string,
  classId = '91001441',
): MockCourse {
  return { code, classId, name, nameEn, credits: 2, category: '系定選修', cell };
}

/** Timed against the third-year student's class on Monday, periods 2-4. */
export const SCENARIO_COURSES = [
  createScenarioCourse('0901', '網頁設計', 'Web Design', '張演示 (一)3-4(博愛G515電腦教室)'),
  createScenarioCourse('0902', '網頁設計', 'Web Design', '陳範例 (五)3-4(博愛G515電腦教室)'),
  createScenarioCourse('0903', '編譯器', 'Compilers', '陳範例 (一)3-4(博愛G508)'),
  createScenarioCourse('0904', '量子計算(停開)', 'Quantum Computing', '李測試 (五)6-7(博愛G508)'),
  createScenarioCourse(
    '0905',
    '穿戴式裝置',
    'Wearable Devices',
    '許仿真 (一)5-6(天母D403（50人）)',
    '67001441',
  ),
];

export const NOTES_BY_CODE: Record<string, string> = {
  '0901': '請自備筆記型電腦。修課學生：U00000009 虛構甲、U00000008 虛構乙',
};
