import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { renderTable } from '../../dev/school/sis/markup';
import { test } from '../../test/support/backendTest';
import { thirdYearLogin } from '../../test/support/logins';
import { checkPages } from './check';

function runCli(cliArguments, { stdin = '', settings = {} } = {}) {
  return new Promise(resolve => {
    const options = { env: { ...process.env, ...settings } };
    const child = execFile(
      'npm',
      ['run', '-s', 'school', '--', ...cliArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(stdin);
  });
}

function writeTemporaryFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'nextbell-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'page.html'), content);
  return join(directory, 'page.html');
}

test('read prints the parsed rows as JSON', async () => {
  const html = renderTable(
    ['選課代碼', '科目', '學分', '上課時間'],
    [['0101', '資料結構', '3', '(二)3-4']],
  );

  const { stdout } = await runCli(['read', 'timetable', writeTemporaryFile(html)]);

  expect(JSON.parse(stdout)).toMatchObject([
    { code: '0101', meetings: [{ weekday: 2, periods: [3, 4] }] },
  ]);
});

test('read exits with 1 and the cause for an unrecognized page', async () => {
  const result = await runCli(['read', 'offerings', writeTemporaryFile('<p>hello</p>')]);

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('No table has the headers'),
  });
});

test('check prints statuses and no personal data', async ({ backend }) => {
  const stdin = `${thirdYearLogin.studentId}\n${thirdYearLogin.password}\n`;

  const { stdout } = await runCli(['check'], { stdin, settings: backend.settings });

  expect(stdout).toMatch(/profile +read/);
  expect(stdout).not.toMatch(/U0000|\p{Script=Han}/u);
});

test.for([
  [{ hiddenMenuIds: ['AG222'] }, 'not in the menu'],
  [{ fault: 'garbage', faultPath: 'ag222.jsp' }, 'not recognised'],
  [{ responseOverrides: { 'ag222.jsp': '學生目前無選課資料!' } }, 'empty'],
])('checkPages maps school config %j to status "%s"', async ([config, expected], { backend }) => {
  await backend.school.configure(config);

  expect((await checkPages(backend.settings, thirdYearLogin, '115-1')).timetable).toBe(expected);
});
