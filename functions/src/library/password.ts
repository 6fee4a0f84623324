import { AppError } from '@nextbell/contract';
import type { Refusal } from '@nextbell/contract/librarySession';
import { parseForm } from '../parsing/html';
import { requireSetting } from '../settings';
import type { LibrarySession } from './session';
import { fetchAccountPage, fetchPage, parseAlert } from './webpacPage';

const FORM_SELECTOR = 'form:has(input[type="password"])';
const SUCCESS_PATTERN = /(?<![不未]|無法)(成功|完成)|已(更新|變更|修改)/;

/** Assumes a form with three password fields: the current one, the new one and its repeat. */
export async function changePassword(
  session: LibrarySession,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<{ refusal: Refusal }> {
  const formPath = requireSetting(session.settings, 'LIBRARY_PASSWORD_PATH');
  const { url, $ } = await fetchAccountPage(session, formPath);
  const { action, fields } = parseForm($, FORM_SELECTOR);
  const passwordInputs = $(FORM_SELECTOR).first().find('input[type="password"]').toArray();
  const [currentName, newName, repeatName] = passwordInputs.map(input => input.attribs.name);
  if (!currentName || !newName || !repeatName || passwordInputs.length > 3) {
    throw new AppError('page-unrecognized', 'The form does not have three named password fields');
  }

  const reply = await fetchPage(session, new URL(action, url).href, {
    ...fields,
    [currentName]: currentPassword,
    [newName]: newPassword,
    [repeatName]: newPassword,
  }).catch(() => {
    throw new AppError('result-unknown', 'The password form got no reply');
  });
  const reason = parseAlert(reply.$);
  return { refusal: reason && !SUCCESS_PATTERN.test(reason) ? { reason } : null };
}
