import type { MockBoard } from '../types';

const EXAM_NOTICE_HTML = `<h3>考試時程</h3>
<table><tr><th>項目</th><th>日期</th></tr><tr><td>期中考試</td><td>10/27–11/2</td></tr><tr><td>補考申請</td><td>11/3–11/6</td></tr></table>
<h3>注意事項</h3>
<ol><li>應試時請攜帶<strong>學生證</strong>。</li><li>考試開始 20 分鐘後不得入場。</li><li>其餘事項依<a href="/pages/exam-rules">考試規則</a>辦理。</li></ol>
<p>承辦人：測試承辦人<br />\n電話：<a href="tel:02-0000-0000,1121">02-0000-0000 分機 1121</a><br />\nEmail: <u>registrar@school.example</u></p>`;

// prettier-ignore
export const NEWS_BOARDS: MockBoard[] = [
  {
    id: 'registrar', site: 1902, number: 3, layout: 'table', name: { zh: '註冊組', en: 'Registrar' },
    articles: [
      { id: 9201, publishedDate: '2026-10-19', title: '115-1 期中考試注意事項', paragraphs: ['本學期期中考試由任課教師隨堂舉行，請同學留意各課程公告的時間與教室。'], html: EXAM_NOTICE_HTML, attachmentNames: ['期中考試補考申請表.pdf', '試場規則.docx'] },
      { id: 9202, publishedDate: '2026-10-14', title: '雙主修、輔系申請（115/11/2–115/11/13）', paragraphs: ['請填妥申請表，經系主任簽章後送註冊組。'], attachmentNames: ['雙主修申請表.pdf'] },
      { id: 9203, publishedDate: '2026-10-06', title: '114-2 書卷獎得獎名單', paragraphs: [], externalPath: '/pages/award-list' },
      { id: 9204, publishedDate: '2026-08-20', title: '新生學生證領取方式', paragraphs: ['開學第一週由各班班代統一領取。'] },
    ],
  },
  {
    id: 'scholarships', site: 1903, number: 4, layout: 'section', name: { zh: '獎助學金', en: 'Scholarships' },
    articles: [
      { id: 9251, publishedDate: '2026-10-08', title: '臺北市範例基金會清寒獎學金（11/15 截止）', paragraphs: ['前一學年學業平均 75 分以上者可申請。'] },
      { id: 9252, publishedDate: '2026-09-18', title: '虛構科技 AI 人才獎學金', paragraphs: ['限大三以上學生申請。'] },
    ],
  },
  {
    id: 'computer-science', site: 1904, number: 5, layout: 'rows', topic: 'department', department: '資訊科學', name: { zh: '資訊科學系', en: 'Computer Science' },
    articles: [
      { id: 9301, publishedDate: '2026-10-20', title: '資訊專題期中報告繳交方式', paragraphs: ['請於 11 月 6 日前將報告上傳至課程平台，每組一份。'] },
      { id: 9302, publishedDate: '2026-10-13', title: '系友講座：從校園到雲端工程師', paragraphs: ['時間：115 年 11 月 5 日（四）13:10–15:00', '地點：博愛校區公誠樓 G202'] },
      { id: 9303, publishedDate: '2026-10-05', title: '誠徵電腦教室工讀生（截止日為115/10/30）', paragraphs: ['工作時間：每週五 13:00–17:00'] },
      { id: 9304, publishedDate: '2026-09-21', title: '程式能力檢定成績抵免辦法', paragraphs: ['答對三題以上者，可至系辦申請抵免。'] },
    ],
  },
  {
    id: 'exchange', site: 1905, number: 6, layout: 'rows', topic: 'exchange', name: { zh: '出國甄選', en: 'Exchange' },
    articles: [
      { id: 9351, publishedDate: '2026-10-01', title: '116-1 赴外交換學生甄選（115/10/5–115/10/30 開放申請）', paragraphs: ['開放時間：115 年 10 月 5 日（一）下午 2 時 ～ 10 月 30 日（五）下午 5 時'], attachmentNames: ['甄選簡章.pdf'] },
      { id: 9352, publishedDate: '2026-10-12', title: '交換生返國分享會', paragraphs: ['時間：115/10/22（四）12:10–13:00', '地點：博愛校區行政大樓 T201'] },
      { id: 9353, publishedDate: '2026-09-24', title: '日本範例大學寒假短期課程', paragraphs: ['為期兩週，含住宿與文化參訪。'] },
    ],
  },
];
