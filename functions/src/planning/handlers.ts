import { AppError } from '@nextbell/contract';
import { getCreditLimitsCall, getEnrolmentPhasesCall } from '@nextbell/contract/enrolment';
import {
  getLookupTimetableCall,
  getRoomUsageCall,
  getVenueBookingsCall,
  listLookupEntriesCall,
} from '@nextbell/contract/lookups';
import { getCatalogPartCall, listCatalogUnitsCall } from '@nextbell/contract/offerings';
import { defineHandler, type Handler } from '../handler';
import { loadAllUnits } from '../sis/catalog';
import { toTimetable } from '../sis/course';
import { defineSisHandler } from '../sis/session';
import { loadCatalogPart } from './catalogParts';
import { fetchCreditLimits, loadEnrolmentPhases } from './enrolment';
import { loadLookupEntries, loadLookupTable } from './lookups';
import { loadRoomUsage } from './roomUsage';
import { loadVenueBookings } from './venueBookings';

export const planningHandlers: Handler[] = [
  defineSisHandler(listCatalogUnitsCall, (session, { termId }) => loadAllUnits(session, termId)),
  defineSisHandler(getCatalogPartCall, loadCatalogPart),
  defineSisHandler(listLookupEntriesCall, (session, { termId, kind }) =>
    loadLookupEntries(session, termId, kind),
  ),
  defineSisHandler(getLookupTimetableCall, async (session, { termId, kind, id }) => {
    const entry = (await loadLookupEntries(session, termId, kind)).find(item => item.id === id);
    if (!entry) throw new AppError('invalid-request', `Term ${termId} has no ${kind} ${id}`);
    return toTimetable(termId, await loadLookupTable(session, termId, kind, entry));
  }),
  defineSisHandler(getRoomUsageCall, loadRoomUsage),
  defineSisHandler(getVenueBookingsCall, (session, { date }) => loadVenueBookings(session, date)),
  defineSisHandler(getCreditLimitsCall, async (session, { termId }) => ({
    limits: await fetchCreditLimits(session, termId),
  })),
  defineHandler(getEnrolmentPhasesCall, (_input, { settings }) => loadEnrolmentPhases(settings)),
];
