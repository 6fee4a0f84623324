/** Terms that occur in the mock school's pages. */
// prettier-ignore
const ENGLISH_BY_TERM: Record<string, string> = {
  期中考試注意事項: 'midterm exam guidelines', 本學期期中考試由任課教師隨堂舉行: 'this term’s midterms are held in class',
  請同學留意各課程公告的時間與教室: 'so check the time and room that each course announces',
  雙主修: 'double major', 輔系: 'minor', 開放申請: 'open for applications', 申請表: 'application form', 申請: 'application',
  書卷獎得獎名單: 'academic award winners', 新生學生證領取方式: 'how new students collect their ID cards',
  臺北市範例基金會: 'Taipei Example Foundation', 清寒: 'need-based', 獎學金: 'scholarship', 截止日為: 'closes on', 截止: 'deadline',
  虛構科技: 'Fictional Tech', 人才: 'talent', 資訊專題期中報告繳交方式: 'how to submit the project’s midterm report',
  系友: 'alumni', 講座: 'talk', 從校園到雲端工程師: 'from campus to cloud engineer', 誠徵: 'hiring', 電腦教室: 'computer lab',
  工讀生: 'student assistant', 程式能力檢定成績抵免辦法: 'credit for the programming proficiency test',
  赴外交換學生甄選: 'outbound exchange selection', 交換生返國分享會: 'talks by returning exchange students',
  日本範例大學寒假短期課程: 'winter course at Japan Example University', 工作坊: 'workshop', 實習: 'internship', 助理: 'assistant',
  期中考試: 'midterm exam', 期中考: 'midterm exam', 期末考試: 'final exam', 期末考: 'final exam', 補考: 'make-up exam', 考試: 'exam',
  課程介紹: 'course introduction', 課程: 'course', 報告: 'report', 作業: 'homework', 複習: 'review', 資料結構: 'data structures',
  陣列: 'arrays', 鏈結串列: 'linked lists', 堆疊: 'stacks', 佇列: 'queues', 二元樹: 'binary trees', 排序: 'sorting', 雜湊: 'hashing',
  時間: 'time', 日期: 'date', 地點: 'place', 教室: 'room', 報名: 'sign-up', 註冊組: 'Registrar', 圖書館: 'library',
  博愛校區: 'Bo’ai campus', 天母校區: 'Tianmu campus', 公誠樓: 'Gongcheng Building', 學生證: 'student ID card',
  雨傘: 'umbrella', 錢包: 'wallet', 鑰匙: 'keys', 耳機: 'earphones', 水壺: 'water bottle', 外套: 'jacket',
  閉館一日: 'closed for the day', 停水通知: 'water outage', 勤樸樓近期將分區停電檢修: 'rolling power cuts soon in Qinpu Building',
  水塔清洗: 'tank cleaning', 機車停車證開始申請: 'scooter permit applications open',
  作業系統的第一堂課: 'a first course in operating systems', 城南散步地圖: 'walks in the south of the city',
  雨季的圖書館: 'the library in the rainy season', 給初學者的機率論: 'probability for beginners',
  此書已有他人預約: 'another reader has reserved it', 資訊科學系: 'computer science', 藝術與社會: 'art and society',
  線性代數: 'linear algebra', 討論室: 'discussion room',
  黑色: 'black', 白色: 'white', 藍色: 'blue', 吉他社: 'guitar club', 攝影社: 'photography club', 與: 'and',
};

const TERM_PATTERN = new RegExp(
  Object.keys(ENGLISH_BY_TERM)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

/** Words outside the glossary stay in Chinese. */
export function replaceGlossaryTerms(text: string): string {
  return text
    .replace(TERM_PATTERN, term => ` ${ENGLISH_BY_TERM[term] ?? term} `)
    .normalize('NFKC')
    .replaceAll('、', ',')
    .replaceAll('。', '.')
    .replace(/ +(?=[ ,.:)])/g, '')
    .replaceAll('( ', '(')
    .trim()
    .replace(/^[a-z]/, letter => letter.toUpperCase());
}
