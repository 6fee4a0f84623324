import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** The files of the native projects that git does not ignore and whose path matches `pattern`. */
export function listNativeFiles(pattern: RegExp): string[] {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, 'android', 'ios', 'modules'], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(path => pattern.test(path));
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
