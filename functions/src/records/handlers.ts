import {
  getConductCall,
  getMilitaryServiceCall,
  getRollCall,
  listRollsCall,
} from '@nextbell/contract/attendance';
import { getDocumentCall } from '@nextbell/contract/documents';
import { findCatalogEntriesCall, getGradesCall } from '@nextbell/contract/grades';
import {
  applyForLeaveCall,
  getLeaveOptionsCall,
  listLeaveCall,
  withdrawLeaveCall,
} from '@nextbell/contract/leave';
import type { Handler } from '../handler';
import { defineSisHandler } from '../sis/session';
import { findCatalogEntries } from './catalogEntries';
import { fetchConduct } from './conduct';
import { fetchDocument } from './documents';
import { fetchGrades } from './grades';
import { fetchLeaveList, fetchLeaveOptions } from './leavePages';
import { applyForLeave, withdrawLeave } from './leaveWrites';
import { fetchMilitaryService } from './military';
import { fetchRoll, fetchRolls } from './roll';

export const recordsHandlers: Handler[] = [
  defineSisHandler(getGradesCall, fetchGrades),
  defineSisHandler(findCatalogEntriesCall, findCatalogEntries),
  defineSisHandler(getRollCall, (session, { termId }) => fetchRoll(session, termId)),
  defineSisHandler(listRollsCall, (session, { termIds }) => fetchRolls(session, termIds)),
  defineSisHandler(getConductCall, (session, { termIds }) => fetchConduct(session, termIds)),
  defineSisHandler(getMilitaryServiceCall, fetchMilitaryService),
  defineSisHandler(listLeaveCall, fetchLeaveList),
  defineSisHandler(getLeaveOptionsCall, (session, { date }) => fetchLeaveOptions(session, date)),
  defineSisHandler(applyForLeaveCall, applyForLeave),
  defineSisHandler(withdrawLeaveCall, withdrawLeave),
  defineSisHandler(getDocumentCall, async (session, { kind }) => ({
    base64: (await fetchDocument(session, kind)).toString('base64'),
  })),
];
