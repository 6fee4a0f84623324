import type { MockBoard } from '../types';

// prettier-ignore
export const JOB_BOARD: MockBoard = {
  id: 'jobs', site: 1907, number: 8, layout: 'table', topic: 'jobs', name: { zh: '職涯發展中心', en: 'Careers Centre' },
  articles: [
    { id: 9501, publishedDate: '2026-10-16', title: '流通櫃台工讀生', paragraphs: ['徵才單位：閱覽組', '工作時間：每週四、五 13:00–17:00', '待遇：時薪 200 元', '截止日期：115/10/23 17:00', '履歷請寄 desk@school.example'] },
    { id: 9502, publishedDate: '2026-10-15', title: '行政助理工讀', paragraphs: ['徵才單位：教務處', '工作時間：週二上午 9 時至 12 時', '待遇：時薪 196 元', '截止日期：115/10/30'] },
    { id: 9503, publishedDate: '2026-10-14', title: 'App 開發實習生', paragraphs: ['公司名稱：虛構科技', '實習時間：每週 16 小時，可配合課表', '待遇：時薪 250 元', '申請期限：即日起至 11 月 15 日止'] },
    { id: 9504, publishedDate: '2026-10-12', title: '泳池救生員（兼職）', paragraphs: ['徵才單位：範例運動中心', '工作時間：週末 08:00–14:00', '待遇：時薪 230 元'] },
    { id: 9505, publishedDate: '2026-10-07', title: '專任研究助理（截止日為115/11/30）', paragraphs: ['徵才單位：城市發展學系', '工作時間：週一至週五 09:00–18:00', '待遇：月薪 38,000 元'] },
    { id: 9506, publishedDate: '2026-09-01', title: '迎新週工讀', paragraphs: ['徵才單位：課外活動組', '截止日期：115/9/5'] },
  ],
};
