import type { MockBoard } from '../types';

type FacultyRow = [
  title: string,
  mailbox: string,
  officeHours: string,
  expertise: string,
  advisedClass: string,
];

const FACULTY_ROWS: FacultyRow[] = [
  ['陳範例 教授兼系主任', 'chen', '週一 10:00–12:00', '程式語言、軟體工程', '資科系一'],
  ['林示範 副教授', 'lin', '週三 10:00–12:00、週四 14:00–16:00', '演算法、資料庫系統', '資科系三'],
  ['黃假設 教授', 'huang', '週五 13:00–15:00', '圖論、密碼學', '資科系二'],
  ['李測試 助理教授', 'lee', '週二 14:00–16:00', '嵌入式系統', '資科系四'],
  ['張演示 助理教授', 'chang', '', '計算機網路、雲端運算', ''],
];

export const FACULTY_BOARD: MockBoard = {
  id: 'computer-science-faculty',
  site: 1904,
  number: 11,
  layout: 'grid',
  topic: 'faculty',
  department: '資訊科學',
  name: { zh: '資科系師資', en: 'Computer Science faculty' },
  articles: FACULTY_ROWS.map(([title, mailbox, officeHours, expertise, advisedClass], index) => ({
    id: 9801 + index,
    publishedDate: '2025-08-01',
    title,
    paragraphs: [
      `研究室：博愛校區公誠樓 G${701 + index}`,
      `Office Hours：${officeHours}`,
      `電\u3000話：(02)0000-0000 分機 ${9001 + index}`,
      `E-mail：${mailbox}@school.example`,
      `研究專長：${expertise}`,
      `導師班級：${advisedClass}`,
    ],
  })),
};
