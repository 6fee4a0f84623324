/** Parses `YYYY-MM-DD HH:mm` in school time, independently of the code under test. */
export function parseTaipeiTime(text) {
  return Date.parse(`${text.replace(' ', 'T')}+08:00`);
}
