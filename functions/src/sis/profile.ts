import { AppError, normalizeText, type Profile } from '@nextbell/contract';
import { getText, type HtmlDocument } from '../parsing/html';
import { openMenuItem, type MenuTarget } from './menu';
import type { SisSession } from './session';

const PROFILE_TARGET: MenuTarget = { labels: ['學籍資料', '學生基本資料'], id: 'AG003' };

/** A cell holds `label：value`. Returns an empty string if no cell has the label. */
function findLabeledValue($: HtmlDocument, labels: string[]): string {
  for (const cell of $('td:not(:has(td))').toArray()) {
    const [label = '', ...valueParts] = getText($(cell)).split(/[:：]/);
    if (labels.includes(normalizeText(label))) return valueParts.join('：').trim();
  }
  return '';
}

export function parseProfile($: HtmlDocument): Profile {
  const name = findLabeledValue($, ['姓名']);
  if (!name) throw new AppError('page-unrecognized', 'The profile page has no 姓名 cell');
  const program = findLabeledValue($, ['學制']);
  return {
    name,
    department: findLabeledValue($, ['科系', '系所']),
    className: findLabeledValue($, ['班級']),
    program,
    isEveningProgram: /進修|夜間|在職/.test(program),
  };
}

export async function fetchProfile(session: SisSession): Promise<Profile> {
  return parseProfile((await openMenuItem(session, PROFILE_TARGET)).$);
}
