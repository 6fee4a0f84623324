import type { DateRange } from '../schoolTime';
import type { LocalizedText } from '../text';

/** A page on one of the school's sites. `site` is its subdomain. */
export interface SitePage {
  site: string;
  path: string;
}

interface NamedLink {
  name: LocalizedText;
  url: string;
}

export interface CampusLifeData {
  getPageUrl: (page: SitePage) => string;
  /** Run by students, not by the school. Empty while none is confirmed. */
  chatGroups: NamedLink[];
  /** A student's address is their ID at this domain. */
  studentMailDomain: string;
  /** The days of each year, as `MM-DD`, on which a first-year student sees the freshman area. */
  intakeWindow: { firstDay: string; lastDay: string };
  orientations: DateRange[];
}

export const campusLifeData: CampusLifeData = {
  getPageUrl: ({ site, path }) => `https://${site}.utaipei.edu.tw${path}`,
  chatGroups: [],
  studentMailDomain: 'go.utaipei.edu.tw',
  intakeWindow: { firstDay: '08-01', lastDay: '10-31' },
  orientations: [
    { startDate: '2025-09-02', endDate: '2025-09-03' },
    { startDate: '2026-09-01', endDate: '2026-09-02' },
  ],
};
