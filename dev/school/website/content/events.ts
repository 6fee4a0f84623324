import type { MockBoard } from '../types';

const SIGN_UP_HTML = '<p>報名網址：<a href="/pages/event-sign-up">線上表單</a></p>';

// prettier-ignore
export const EVENT_BOARD: MockBoard = {
  id: 'events', site: 1906, number: 7, layout: 'rows', topic: 'events', name: { zh: '校園活動', en: 'Campus events' },
  articles: [
    { id: 9401, publishedDate: '2026-10-08', title: '秋夜音樂會', html: '<p><img src="/var/file/poster.svg" alt="音樂會海報"></p>', paragraphs: ['弦樂團與合唱團聯合演出，免報名，自由入座。', '時間：115 年 10 月 20 日（二）晚上 7 時至 9 時', '地點：博愛校區音樂館 M102', '主辦單位：音樂學系'] },
    { id: 9402, publishedDate: '2026-10-12', title: '生成式 AI 與學習講座', html: SIGN_UP_HTML, paragraphs: ['一、活動日期：115/10/21（三）', '二、活動時間：14:00–16:00', '三、活動地點：博愛校區公誠樓 G203', '四、名額：200 人（尚餘 46 人）', '五、報名截止：10/20 17:00', '六、主辦單位：教學發展中心'] },
    { id: 9403, publishedDate: '2026-10-13', title: '履歷健檢與模擬面試', html: SIGN_UP_HTML, paragraphs: ['由業界人資一對一給予建議，請自備紙本履歷。', '時間：115/10/23（五）13:30–16:30', '地點：博愛校區行政大樓 T201', '名額：30 人', '剩餘名額：4', '報名期間：115/10/13 至 115/10/22 12:00', '主辦單位：職涯發展中心'] },
    { id: 9404, publishedDate: '2026-10-14', title: '運動貼紮工作坊', html: SIGN_UP_HTML, paragraphs: ['時間：115/11/7（六）09:00–12:00', '地點：天母校區鴻坦樓 B606', '名額：24 人（已額滿）', '主辦單位：運動健康科學系'] },
    { id: 9405, publishedDate: '2026-10-15', title: '視覺藝術系師生聯展', paragraphs: ['展期：115 年 11 月 9 日至 11 月 20 日', '地點：博愛校區藝術館', '主辦單位：視覺藝術學系'] },
    { id: 9406, publishedDate: '2026-10-16', title: '校慶 5K 路跑', html: SIGN_UP_HTML, paragraphs: ['時間：115/12/5（六）上午 7 時', '地點：天母校區田徑場', '名額：500 人，額滿為止', '請於 11 月 20 日前完成報名。', '主辦單位：體育室'] },
    { id: 9407, publishedDate: '2026-09-07', title: '社團博覽會', paragraphs: ['時間：115/9/16（三）11:00–15:00', '地點：博愛校區中正堂', '主辦單位：課外活動組'] },
  ],
};
