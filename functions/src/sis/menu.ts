import { AppError, normalizeText } from '@nextbell/contract';
import {
  getClickArguments,
  getText,
  parseForm,
  type HtmlDocument,
  type HtmlForm,
} from '../parsing/html';
import type { MenuItem, SisPage, SisSession } from './session';

/** Identifies a menu item. Labels take precedence, because ids differ between installations. */
export interface MenuTarget {
  labels: readonly string[];
  id?: string;
}

export function parseMenu($: HtmlDocument): MenuItem[] {
  return $('[onclick*="of_display("]')
    .toArray()
    .flatMap(element => {
      const [id] = getClickArguments($(element), 'of_display');
      return id ? [{ id, label: getText($(element)) }] : [];
    });
}

export function findMenuItem(menu: MenuItem[], target: MenuTarget): MenuItem | undefined {
  const labelMatches = target.labels.flatMap(label =>
    menu.filter(item => normalizeText(item.label).includes(normalizeText(label))),
  );
  return labelMatches[0] ?? menu.find(item => item.id.toUpperCase() === target.id);
}

/** Returns the form that the SIS's launcher would submit to open `target`. */
export async function fetchLauncherForm(
  session: SisSession,
  target: MenuTarget,
): Promise<HtmlForm> {
  const item = findMenuItem(session.menu, target);
  if (!item)
    throw new AppError('not-in-menu', `The menu has no item ${target.labels.join(' or ')}`);
  const launcher = await session.fetchPage('fnc.jsp', {
    fncid: item.id,
    hid_type: 'S',
    hid_atd: '0',
    hid_choice_check: '',
    hid_teach_roll: '',
    hid_dorm_room: '',
    hid_std_vote: '',
    hid_std_choice: '',
  });
  return parseForm(launcher.$, 'form#thisform');
}

export async function openMenuItem(session: SisSession, target: MenuTarget): Promise<SisPage> {
  const { action, fields } = await fetchLauncherForm(session, target);
  return session.fetchPage(action, fields);
}
