import { loadClasses, loadClassTimetable, loadOfferings, loadUnits } from '../src/sis/catalog';
import { fetchProfile } from '../src/sis/profile';
import { fetchTerms, fetchTimetable } from '../src/sis/timetable';
import type { PageCheck } from './types';

export const sisChecks: Record<string, PageCheck> = {
  menu: session => Promise.resolve(session.menu.length),
  profile: session => fetchProfile(session).then(() => 1),
  terms: async session => (await fetchTerms(session)).length,
  timetable: async (session, termId) => (await fetchTimetable(session, termId)).courses.length,
  units: async (session, termId) => (await loadUnits(session, termId)).length,

  async offerings(session, termId) {
    const [unit] = await loadUnits(session, termId);
    return unit ? (await loadOfferings(session, termId, unit)).items.length : 0;
  },

  async 'class-timetable'(session, termId) {
    const [unit] = await loadUnits(session, termId);
    const [schoolClass] = unit ? await loadClasses(session, termId, unit) : [];
    return schoolClass
      ? (await loadClassTimetable(session, termId, schoolClass.id)).courses.length
      : 0;
  },
};
