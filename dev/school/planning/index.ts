import { readFields, type SchoolModule } from '../module';
import { renderPage, renderTable } from '../sis/markup';
import { getCatalogConfig } from './getCatalog';

// The layouts of the booking and credit-limit pages are assumed, and all dates are fictional.

const BOARD_PATH = '/registrar/p/403-1970-70-1.php';
const NOTICE_PATH = '/registrar/p/406-1970-9701,r70.php';
const NOTICE_TITLE = '115學年度第2學期選課時程';
const NOTICE_PARAGRAPHS = [
  '一、第一階段選課：115年12月14日（一）12:30至115年12月18日（五）17:00。第一階段結果於12月22日公告。',
  '二、第二階段選課：116年1月4日（一）12:30至116年1月7日（四）17:00。',
  '三、人工加退選：116年3月2日至3月5日。',
];

const DAILY_BOOKINGS = [
  ['博愛G313', '09:00-13:00', '系學會會議'],
  ['博愛C401', '18:00-21:00', '社團活動'],
  ['天母B606（50人）', '09:00-12:00', '研習'],
] as const;

function renderBookings(rocDate: string): string {
  const date = rocDate.replace(/(\d\d)(\d\d)$/, '/$1/$2');
  const rows = DAILY_BOOKINGS.map(([room, time, purpose]) => [room, date, time, purpose]);
  return renderPage(renderTable(['場地', '借用日期', '借用時間', '事由'], rows));
}

export const planningModule: SchoolModule = {
  menu: [
    { id: 'AG310', label: '場地借用查詢', path: 'ag_pro/ag310.jsp' },
    { id: 'AG311', label: '選課學分上下限查詢', path: 'ag_pro/ag311.jsp', isPerTerm: true },
  ],
  createSettings: schoolUrl => ({ ENROLMENT_BOARD_URL: schoolUrl + BOARD_PATH }),

  registerSisPages(sis) {
    sis.post('/ag_pro/ag310.jsp', async context =>
      context.html(renderBookings((await readFields(context)).sdate ?? '')),
    );
    sis.post('/ag_pro/ag311.jsp', context =>
      context.html(
        renderPage(
          '<table><tr><td>學分下限：</td><td>16</td><td>學分上限：</td><td>25</td></tr></table>',
        ),
      ),
    );
  },

  registerRoutes(app) {
    app.post('/control/catalog', async context =>
      context.json(
        Object.assign(
          getCatalogConfig(context.var.state),
          await context.req.json<{ termDirectory: string }>(),
        ),
      ),
    );
    app.get(BOARD_PATH, context =>
      context.html(
        `<div id="pageptlist"><div class="d-item"><div class="mtitle"><a href="${NOTICE_PATH}">${NOTICE_TITLE}</a></div><i class="mdate">2026-10-16</i></div></div>`,
      ),
    );
    app.get(NOTICE_PATH, context =>
      context.html(
        `<meta charset="utf-8"><div class="module-detail"><h2 class="hdline">${NOTICE_TITLE}</h2><div class="mpgdetail"><p>${NOTICE_PARAGRAPHS.join('</p><p>')}</p></div></div>`,
      ),
    );
  },
};
