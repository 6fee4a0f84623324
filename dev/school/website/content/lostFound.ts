import type { MockBoard } from '../types';

type ItemRow = [title: string, description: string, foundDate: string, foundLocation: string];

const ITEM_ROWS: ItemRow[] = [
  ['白色 AirPods 耳機', '充電盒貼有貓咪貼紙', '2026-10-19', '博愛校區公誠樓 G312'],
  ['學生證', '附藍色證件套', '2026-10-19', '博愛校區勤樸樓一樓'],
  ['黑色折疊傘', '木質握把', '2026-10-16', '天母校區體育館'],
  ['保溫瓶', '綠色，印有臺灣黑熊', '2026-10-14', '博愛校區田徑場'],
  ['鑰匙一串', '三支鑰匙與恐龍吊飾', '2026-10-08', '天母校區鴻坦樓'],
  ['灰色連帽外套', 'M 號', '2026-10-02', '博愛校區中正堂'],
];

export const LOST_FOUND_BOARD: MockBoard = {
  id: 'lost-found',
  site: 1908,
  number: 9,
  layout: 'table',
  topic: 'lostFound',
  name: { zh: '失物招領', en: 'Lost property' },
  articles: ITEM_ROWS.map(([title, description, foundDate, foundLocation], index) => ({
    id: 9601 + index,
    publishedDate: foundDate,
    title,
    paragraphs: [
      `物品特徵：${description}`,
      `拾獲日期：${foundDate.replaceAll('-', '/')}`,
      `拾獲地點：${foundLocation}`,
      `領取地點：${foundLocation.startsWith('博愛') ? '生活輔導組' : '分區學務組'}`,
    ],
  })),
};
