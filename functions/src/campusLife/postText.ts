import {
  CAMPUS_IDS,
  MINUTE_MS,
  normalizeText,
  toInstant,
  type CampusId,
  type Instant,
  type Room,
  type SchoolDate,
} from '@nextbell/contract';
import type { TextSpan } from '@nextbell/contract/article';
import { campuses } from '@nextbell/contract/campus/campuses';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { Article } from '../website/article';
import { tokenizeProse } from '../website/proseTokens';

/** What the topic parsers read. Only `title` is known if the article was not downloaded. */
export interface PostText {
  title: string;
  lines: string[];
  /** `context` is the link's text and the text that precedes it on its line. */
  links: { url: string; context: string }[];
  /** Supplies the year of a date that has none. */
  referenceDate: SchoolDate | null;
}

const MAX_FIELD_LENGTH = 200;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;
/** Bullets and numbering, as in `⫸`, `1.` and `（二）`. */
const LINE_PREFIX = String.raw`\P{L}{0,8}(?:[一二三四五六七八九十]{1,2}[、.)）]\P{L}{0,4})?`;
const LABELED_LINE_PATTERN = /^\d{0,2}\D{1,12}[:：](?!\/\/)/;
const DATE_WITH_WEEKDAY_PATTERN = /\d\d?[/月]\d\d?日?\((星期|週)?[一二三四五六日]\)/;
const DEADLINE_CLAUSE_PATTERN = /截止|前.{0,8}(報名|申請|寄|繳交|投遞)|(報名|申請|收件).{0,4}至/;

function listLinks(spans: TextSpan[]): PostText['links'] {
  let currentLine = '';
  return spans.flatMap(({ text, url }) => {
    const context = currentLine + text;
    currentLine = url ? '' : (context.split('\n').at(-1) ?? '');
    return url ? [{ url, context }] : [];
  });
}

/** For an undated board: a date that states its year, or a date near `today` whose weekday agrees. */
function inferReferenceDate(lines: string[], today: SchoolDate): SchoolDate | null {
  const dateWithWeekday = DATE_WITH_WEEKDAY_PATTERN.exec(normalizeText(lines.join()))?.[0] ?? '';
  const tokens = [
    ...lines.flatMap(line => tokenizeProse(line, null)),
    ...tokenizeProse(dateWithWeekday, today),
  ];
  return tokens.find(token => token.kind === 'date')?.date ?? null;
}

export function toPostText(
  { title, publishedDate }: { title: string; publishedDate: SchoolDate | null },
  article: Article | null,
  today: SchoolDate,
): PostText {
  const lines = article?.paragraphs ?? [];
  const links = (article?.blocks ?? []).flatMap(block => {
    if (block.kind === 'image') return [];
    return block.kind === 'table'
      ? block.rows.flatMap(row => listLinks(row.flat()))
      : listLinks(block.spans);
  });
  return {
    title,
    lines,
    links,
    referenceDate: publishedDate ?? inferReferenceDate([title, ...lines], today),
  };
}

/** The value of the first of `labels` that occurs as `label：value`, or as a line above its value. */
export function findField({ lines }: PostText, labels: readonly string[]): string | null {
  for (const label of labels) {
    // Editors pad short labels for alignment, as in `地 點`.
    const paddedLabel = label.split('').join(' ?');
    const pattern = new RegExp(
      String.raw`^${LINE_PREFIX}${paddedLabel}(?:$|[\s:：】\]|｜]+(.*))`,
      'iu',
    );
    for (const [index, line] of lines.entries()) {
      const match = pattern.exec(line);
      if (!match) continue;
      const nextLine = lines[index + 1] ?? '';
      const value = match[1] || (LABELED_LINE_PATTERN.test(nextLine) ? '' : nextLine);
      if (value) return value.slice(0, MAX_FIELD_LENGTH).replace(/。$/, '');
    }
  }
  return null;
}

/** The first category, in declaration order, whose pattern matches `text`. */
export function findCategory<Category extends string>(
  patterns: Record<Category, RegExp>,
  text: string,
): Category | null {
  return (
    (Object.keys(patterns) as Category[]).find(category => patterns[category].test(text)) ?? null
  );
}

/** The last date in `text`, at its stated time or else at 23:59. */
function parseLastInstant(text: string, referenceDate: SchoolDate | null): Instant | null {
  const tokens = tokenizeProse(text, referenceDate);
  const date = tokens.findLast(token => token.kind === 'date')?.date;
  const lastToken = tokens.at(-1);
  const minuteOfDay = lastToken?.kind === 'time' ? lastToken.minuteOfDay : LAST_MINUTE_OF_DAY;
  return date ? toInstant(date) + Math.min(minuteOfDay, LAST_MINUTE_OF_DAY) * MINUTE_MS : null;
}

/** Reads the field with one of `labels`, or else a clause that is worded as a deadline. */
export function findDeadline(text: PostText, labels: readonly string[]): Instant | null {
  const clauses = [text.title, ...text.lines]
    .flatMap(line => line.split(/[。，,；;]/))
    .filter(clause => DEADLINE_CLAUSE_PATTERN.test(clause))
    // In `10/25截止 11/3講座` the later date is not the deadline.
    .map(clause => clause.replace(/(?<=[\d日時分)）]\s?)(截止|止|前).*/, ''));
  const deadlines = [findField(text, labels) ?? '', ...clauses].map(clause =>
    parseLastInstant(clause, text.referenceDate),
  );
  return deadlines.find(deadline => deadline !== null) ?? null;
}

export function listNamedCampusIds(text: string): CampusId[] {
  return CAMPUS_IDS.filter(id => text.includes(campuses[id].name.zh));
}

/** The campus that `venue` names, or the only one with a building that it names. */
export function inferCampusId(venue: string): CampusId | null {
  const namedIds = listNamedCampusIds(venue);
  const [campusId, ...otherIds] =
    namedIds.length > 0
      ? namedIds
      : CAMPUS_IDS.filter(id =>
          campuses[id].buildings.some(({ name }) => venue.replace(/^本校/, '').startsWith(name.zh)),
        );
  return campusId && otherIds.length === 0 ? campusId : null;
}

/** Parses prose such as `博愛校區公誠樓 G201`. Returns null unless the building is identified. */
export function parseVenueRoom(venue: string): Room | null {
  const campusId = inferCampusId(venue);
  if (campusId === null) return null;
  const roomCode = /[A-Z][Bb]?\d{3}[A-Za-z]?/.exec(venue.normalize('NFKC'))?.[0];
  const room = parseRoom(roomCode ?? venue.replace(/^本校|校區/g, ''), campusId);
  return room?.buildingCode ? room : null;
}
