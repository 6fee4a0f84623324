import { toSchoolDate } from '@nextbell/contract';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { Hono } from 'hono';
import { TERM_IDS } from '../data/courses';
import {
  readFields,
  type MenuEntry,
  type SchoolApp,
  type SchoolEnv,
  type SchoolModule,
} from '../module';
import { getNow } from '../state';
import { registerLoginPages, requireSession } from './login';
import { renderForm, renderPage, renderSelect } from './markup';

function registerLauncher(sis: SchoolApp, menu: MenuEntry[]): void {
  sis.post('/fnc.jsp', async context => {
    const { fncid } = await readFields(context);
    const entry = menu.find(({ id }) => id === fncid);
    if (!entry) return context.html(renderPage('無此功能'));
    const [year, termNumber] = getOfficialTermId(toSchoolDate(getNow(context.var.state))).split(
      '-',
    );
    const action = entry.isPerTerm ? `system/sys001_00.jsp?spath=${entry.path}?` : entry.path;
    const fields = { arg01: year, arg02: termNumber, arg03: context.var.student.id, fncid };
    return context.html(renderPage(renderForm(action, fields)));
  });

  sis.post('/system/sys001_00.jsp', async context => {
    const { arg01 = '', arg02 = '', arg03, fncid } = await readFields(context);
    const options = TERM_IDS.map((id): [string, string] => [
      id.replace('-', ','),
      `${id.replace('-', '學年度第')}學期`,
    ]);
    const select = renderSelect('yms', options, `${arg01},${arg02}`);
    return context.html(renderPage(renderForm('', { arg01, arg02, arg03, fncid }, select)));
  });
}

export function createSisApp(modules: SchoolModule[]): SchoolApp {
  const sis = new Hono<SchoolEnv>();
  const menu = modules.flatMap(schoolModule => schoolModule.menu ?? []);
  registerLoginPages(sis, menu);
  sis.use(requireSession);
  registerLauncher(sis, menu);
  for (const schoolModule of modules) schoolModule.registerSisPages?.(sis);
  return sis;
}
