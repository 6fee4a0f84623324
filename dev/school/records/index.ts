import { readFields, type SchoolModule } from '../module';
import { registerAttendancePages } from './attendance';
import { getRecordsConfig, type RecordsConfig } from './config';
import { registerDocumentPages } from './documents';
import { renderGrades } from './grades';
import { registerLeavePages } from './leave';
import { getLeaveSlips, type LeaveSlip } from './leaveSlips';

export const recordsModule: SchoolModule = {
  menu: [
    { id: 'AG008', label: '學期成績查詢', path: 'ag_pro/ag008.jsp', isPerTerm: true },
    { id: 'AG102', label: '學生歷年成績查詢', path: 'ag_pro/ag102.jsp' },
    { id: 'AG225', label: '在學證明', path: 'ag_pro/ag225.jsp' },
    { id: 'AK002', label: '學生個人缺曠請假明細表', path: 'ak_pro/ak002_00.jsp' },
    { id: 'AK010', label: '學生個人獎懲狀況明細表', path: 'ak_pro/ak010.jsp', isPerTerm: true },
    { id: 'CK001', label: '學生請假作業', path: 'ck_pro/ck001_00.jsp' },
    // The ids and paths of these two are assumed.
    { id: 'AG230', label: '選課確認單', path: 'ag_pro/ag230.jsp' },
    { id: 'AK030', label: '個人兵役申辦紀錄', path: 'ak_pro/ak030.jsp' },
  ],

  registerSisPages(sis) {
    sis.post('/ag_pro/ag008.jsp', async context => {
      const { yms = '' } = await readFields(context);
      const { state, student } = context.var;
      return context.html(renderGrades(state, student, yms.replace(',', '-')));
    });
    registerAttendancePages(sis);
    registerLeavePages(sis);
    registerDocumentPages(sis);
  },

  registerRoutes(app) {
    app.post('/control/records', async context => {
      const changes = await context.req.json<Partial<RecordsConfig>>();
      return context.json(Object.assign(getRecordsConfig(context.var.state), changes));
    });
    // Applies the body to the slip with its `id`, if any, and returns all slips.
    app.post('/control/leave-slips', async context => {
      const changes = await context.req.json<Partial<LeaveSlip>>();
      const slips = getLeaveSlips(context.var.state);
      Object.assign(slips.find(({ id }) => id === changes.id) ?? {}, changes);
      return context.json(slips);
    });
  },
};
