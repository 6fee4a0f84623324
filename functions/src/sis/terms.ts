import { AppError } from '@nextbell/contract';
import { parseForm, parseSelectOptions, type HtmlDocument } from '../parsing/html';
import { openMenuItem, type MenuTarget } from './menu';
import type { SisPage, SisSession } from './session';

export interface TermOption {
  id: string;
  name: string;
  isDefault: boolean;
}

/** The selector page that precedes every per-term page of the SIS. */
export interface TermSelector {
  terms: TermOption[];
  fetchTermPage(termId: string): Promise<SisPage>;
}

export function splitTermId(termId: string): { year: string; termNumber: string } {
  const [year = '', termNumber = ''] = termId.split('-');
  return { year, termNumber };
}

function parseTermOptions($: HtmlDocument, selectName: string): TermOption[] {
  return parseSelectOptions($, selectName)
    .filter(option => /^\d{2,3}[,#]\d$/.test(option.value))
    .map(option => ({
      id: option.value.replace(/[,#]/, '-'),
      name: option.label,
      isDefault: option.isSelected,
    }));
}

export async function openTermSelector(
  session: SisSession,
  target: MenuTarget,
): Promise<TermSelector> {
  const { $, url } = await openMenuItem(session, target);
  const { fields } = parseForm($, 'form:has(select[name="yms"])');
  const spath = fields.spath ?? new URL(url).searchParams.get('spath');
  if (!spath) throw new AppError('page-unrecognized', 'The term selector has no spath');

  return {
    terms: parseTermOptions($, 'yms'),
    fetchTermPage(termId) {
      const { year, termNumber } = splitTermId(termId);
      const termFields = { yms: `${year},${termNumber}`, arg01: year, arg02: termNumber, spath };
      return session.fetchPage(spath, { ...fields, ...termFields });
    },
  };
}
