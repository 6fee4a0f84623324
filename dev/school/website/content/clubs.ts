import type { MockBoard } from '../types';

type ClubRow = [name: string, introduction: string, campus: string, meetingTime: string];

const CLUB_ROWS: ClubRow[] = [
  ['吉他社', '零基礎也能在一學期內上台彈唱', '博愛', '週二 18:30'],
  ['攝影社', '每月一次外拍，用鏡頭認識臺北', '博愛', '週四 18:30'],
  ['攀岩社', '從室內抱石一路爬到天然岩場', '天母', '週三 19:00'],
  ['程式研究社', '一起做專案、打比賽、貢獻開源', '博愛', '週一 18:30'],
  ['熱舞社', '街舞各舞風都有，期末舉辦成果展', '博愛、天母', '週五 19:00'],
  ['兒童服務社', '寒暑假到偏鄉小學帶營隊', '博愛、天母', '週三 12:10'],
  ['桌遊社', '兩百款桌遊，帶朋友來就能玩', '天母', '週四 18:00'],
];

export const CLUB_BOARD: MockBoard = {
  id: 'clubs',
  site: 1909,
  number: 10,
  layout: 'grid',
  topic: 'clubs',
  name: { zh: '學生社團', en: 'Student clubs' },
  articles: CLUB_ROWS.map(([title, introduction, campus, meetingTime], index) => ({
    id: 9701 + index,
    publishedDate: '2025-08-01',
    title,
    paragraphs: [
      `${introduction}。歡迎各系同學加入。`,
      `校區：${campus}`,
      `社課時間：${meetingTime}`,
    ],
  })),
};
