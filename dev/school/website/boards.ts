import { CLUB_BOARD } from './content/clubs';
import { EVENT_BOARD } from './content/events';
import { FACULTY_BOARD } from './content/faculty';
import { JOB_BOARD } from './content/jobs';
import { LOST_FOUND_BOARD } from './content/lostFound';
import { NEWS_BOARDS } from './content/news';
import { getBoardPath } from './markup';
import type { MockBoard } from './types';

// All boards and articles are fictional.

export const BOARDS: MockBoard[] = [
  {
    id: 'general-affairs',
    site: 1900,
    number: 1,
    name: { zh: '總務處', en: 'General Affairs' },
    layout: 'table',
    articles: [
      {
        id: 9001,
        publishedDate: '2026-10-15',
        title: '【停水通知】博愛校區公誠樓水塔清洗',
        paragraphs: [
          '公告日期',
          '115 年 10 月 15 日（四）。',
          '公誠樓訂於 115 年 10 月 21 日（三）上午 8 時至 12 時停水，請於 10 月 20 日前先行儲水。',
        ],
      },
      {
        id: 9002,
        publishedDate: '2026-10-28',
        title: '天母校區高壓設備年度保養',
        paragraphs: ['停電時間：115/11/1（日）09:00～17:00', '範圍：鴻坦樓、詩欣館'],
      },
      {
        id: 9003,
        publishedDate: '2026-11-09',
        title: '勤樸樓近期將分區停電檢修',
        paragraphs: ['確切時間另行通知。'],
      },
      {
        id: 9004,
        publishedDate: '2026-10-12',
        title: '機車停車證開始申請',
        paragraphs: ['即日起受理。'],
      },
    ],
  },
  {
    id: 'library',
    site: 1901,
    number: 2,
    name: { zh: '圖書館', en: 'Library' },
    layout: 'rows',
    articles: [
      {
        id: 9101,
        publishedDate: '2026-10-16',
        title: '博愛校區圖書館10/24（六）閉館一日',
        paragraphs: ['因進行書庫消毒，本館於115年10月24日（六）閉館，10月27日（二）恢復開放。'],
      },
    ],
  },
  ...NEWS_BOARDS,
  EVENT_BOARD,
  JOB_BOARD,
  LOST_FOUND_BOARD,
  CLUB_BOARD,
  FACULTY_BOARD,
];

/** The value of the functions' `BOARDS` setting. */
export function listMockBoardSources(schoolUrl: string): object[] {
  return BOARDS.map(board => ({
    id: board.id,
    name: board.name,
    url: schoolUrl + getBoardPath(board),
    topic: board.topic,
    department: board.department,
  }));
}
