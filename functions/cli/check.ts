import { text as readStreamText } from 'node:stream/consumers';
import { AppError, getErrorCode, toSchoolDate } from '@nextbell/contract';
import { credentialsSchema, type Credentials } from '@nextbell/contract/auth';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import prompts from 'prompts';
import { requireSetting, type Settings } from '../src/settings';
import { logIn } from '../src/sis/login';
import { pageChecks } from './checks';

/** Prompts on a terminal; otherwise reads the ID and the password as two lines of stdin. */
async function readLogin(): Promise<unknown> {
  if (process.stdin.isTTY) {
    return prompts([
      { type: 'text', name: 'studentId', message: 'Student ID' },
      { type: 'password', name: 'password', message: 'Password' },
    ]);
  }
  const [studentId, password] = (await readStreamText(process.stdin)).split(/\r?\n/);
  return { studentId, password };
}

function describeFailure(error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'not-in-menu') return 'not in the menu';
  return code === 'page-unrecognized' ? 'not recognised' : `failed (${code})`;
}

/** Returns a status per page. Statuses are fixed strings, so the report holds no personal data. */
export async function checkPages(
  settings: Settings,
  credentials: Credentials,
  termId: string,
): Promise<Record<string, string>> {
  const session = await logIn(settings, credentials);
  const statusByPage: Record<string, string> = {};
  for (const [page, countItems] of Object.entries(pageChecks)) {
    statusByPage[page] = await countItems(session, termId).then(
      itemCount => (itemCount > 0 ? 'read' : 'empty'),
      describeFailure,
    );
  }
  return statusByPage;
}

/** Returns whether every page was parsed. */
export async function runCheck(settings: Settings): Promise<boolean> {
  console.log(`Checking ${requireSetting(settings, 'SIS_URL')}`);
  const credentials = credentialsSchema.safeParse(await readLogin());
  if (!credentials.success)
    throw new AppError('invalid-request', 'Expected a student ID and a password');

  const statusByPage = await checkPages(
    settings,
    credentials.data,
    getOfficialTermId(toSchoolDate(Date.now())),
  );
  for (const [page, status] of Object.entries(statusByPage))
    console.log(`${page.padEnd(24)}${status}`);
  return Object.values(statusByPage).every(status => status === 'read' || status === 'empty');
}
