import { toSchoolDate } from '@nextbell/contract';
import { getOfficialTermRange } from '@nextbell/contract/campus/termRange';
import type { DocumentKind } from '@nextbell/contract/documents';
import { fetchConduct, parseConduct } from '../src/records/conduct';
import { fetchDocument, findPdfPath } from '../src/records/documents';
import { GRADES_TARGET, parseGradePage } from '../src/records/grades';
import {
  fetchLeaveFormPage,
  fetchLeaveRows,
  LEAVE_TARGET,
  parseLeaveForm,
  parseLeaveRows,
} from '../src/records/leavePages';
import { fetchMilitaryService, parseMilitaryService } from '../src/records/military';
import { fetchRoll, parseRoll } from '../src/records/roll';
import { openMenuItem } from '../src/sis/menu';
import { parseSisPage } from '../src/sis/session';
import { openTermSelector } from '../src/sis/terms';
import { createTableReader } from './sisReaders';
import type { PageCheck, Reader } from './types';

export const recordsReaders: Record<string, Reader> = {
  grades: file => parseGradePage(parseSisPage(file.text)),
  absences: createTableReader(parseRoll),
  merits: createTableReader(parseConduct),
  'military-service': createTableReader(parseMilitaryService),
  'leave-list': createTableReader(parseLeaveRows),
  'leave-form': file => parseLeaveForm(parseSisPage(file.text)),
  'document-link': file => findPdfPath(parseSisPage(file.text)),
};

function createDocumentCheck(kind: DocumentKind): PageCheck {
  return session => fetchDocument(session, kind).then(() => 1);
}

export const recordsChecks: Record<string, PageCheck> = {
  async grades(session, termId) {
    const selector = await openTermSelector(session, GRADES_TARGET);
    return parseGradePage((await selector.fetchTermPage(termId)).$).courses.length;
  },
  absences: async (session, termId) => (await fetchRoll(session, termId)).entries.length,
  merits: async (session, termId) => (await fetchConduct(session, [termId])).entries.length,
  'military-service': async session => (await fetchMilitaryService(session)).items.length,
  async 'leave-list'(session, termId) {
    await openMenuItem(session, LEAVE_TARGET);
    return (await fetchLeaveRows(session, getOfficialTermRange(termId))).items.length;
  },
  async 'leave-form'(session) {
    await openMenuItem(session, LEAVE_TARGET);
    return parseLeaveForm(await fetchLeaveFormPage(session, toSchoolDate(Date.now()))).kinds.length;
  },
  'enrolment-certificate': createDocumentCheck('certificate'),
  transcript: createDocumentCheck('transcript'),
  'enrolment-confirmation': createDocumentCheck('confirmation'),
};
