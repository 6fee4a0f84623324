import {
  CAMPUS_IDS,
  normalizeText,
  type CampusId,
  type Interval,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import { campuses } from '@nextbell/contract/campus/campuses';
import type { Disruption } from '@nextbell/contract/campusStatus';
import type { Article } from './article';
import { parseProseIntervals } from './proseIntervals';
import { tokenizeProse } from './proseTokens';

/** Titles whose article is worth downloading. */
export const DISRUPTION_TITLE_PATTERN =
  /[停斷供][水電]|水塔|水池|水管|高壓|電力|電氣|[閉休]館|圖書館/;

const WATER_PATTERN = /(?<!不|不會|不需|無須|無)([停斷]水|(暫停|停止)供水)/;
const POWER_PATTERN = /(?<!不|不會|不需|無須|無)([停斷]電(?![梯話腦子])|(暫停|停止)供電|停水電)/;
const LIBRARY_NAME_PATTERN = /圖書館|[本總分]館/;
const CLOSED_PATTERN = /(?<!不)[閉休]館|暫停開[放館]|不開[放館]/;
const CALLED_OFF_PATTERN = /取消|暫緩|延期/;
const RESCHEDULED_PATTERN = /[改延]期?[至到為於訂]/;
/** Clauses whose dates are not those of the disruption. */
const UNRELATED_CLAUSE_PATTERN =
  /(公告|發[文布佈]|更新|張貼)(日期|時間|期間)|依據|[來號]函|函辦理|電話|分機|原[訂定]|恢復|照常|正常|順延|[如若]遇|請.*[於在].*前|到期/;
const LABEL_ONLY_PATTERN = /(日期|時間|依據)[:：]?$/;

function classifyText(text: string): Disruption['kind'] | null {
  if (WATER_PATTERN.test(text)) return POWER_PATTERN.test(text) ? 'waterAndPower' : 'water';
  if (POWER_PATTERN.test(text)) return 'power';
  return LIBRARY_NAME_PATTERN.test(text) && CLOSED_PATTERN.test(text) ? 'library' : null;
}

function listRelevantClauses(lines: string[]): string[] {
  // A label on its own line applies to the next line.
  const text = lines.map(line => (LABEL_ONLY_PATTERN.test(line) ? line : `${line}。`)).join('');
  return text.split(/[。，,；;]/).filter(clause => !UNRELATED_CLAUSE_PATTERN.test(clause));
}

function findIntervals(
  { title, paragraphs }: Pick<Article, 'title' | 'paragraphs'>,
  publishedDate: SchoolDate | null,
): Interval[] {
  const explicitDate = [title, ...paragraphs]
    .flatMap(line => tokenizeProse(line, null))
    .find(token => token.kind === 'date');
  const parseClauses = (clauses: string[]): Interval[] =>
    parseProseIntervals(clauses.join(','), publishedDate ?? explicitDate?.date ?? null);

  const allClauses = listRelevantClauses([title, ...paragraphs]);
  if (CALLED_OFF_PATTERN.test(title)) {
    return parseClauses(allClauses.flatMap(clause => clause.split(RESCHEDULED_PATTERN).slice(1)));
  }
  const bodyIntervals = parseClauses(listRelevantClauses(paragraphs));
  return bodyIntervals.length > 0 ? bodyIntervals : parseClauses(allClauses);
}

function findBuildings(text: string, campusId: CampusId): LocalizedText[] {
  return campuses[campusId].buildings.map(({ name }) => name).filter(({ zh }) => text.includes(zh));
}

function findLocation(text: string): Pick<Disruption, 'campusIds' | 'buildings'> {
  const namedIds = CAMPUS_IDS.filter(id => text.includes(campuses[id].name.zh));
  const matchingIds = (namedIds.length > 0 ? namedIds : CAMPUS_IDS).filter(
    id => findBuildings(text, id).length > 0,
  );
  const buildingByName = new Map(
    matchingIds.flatMap(id => findBuildings(text, id)).map(name => [name.zh, name]),
  );
  // 行政大樓 exists on both campuses, so a building identifies a campus only if it is unique.
  const inferredIds = matchingIds.length === 1 ? matchingIds : [];
  return {
    campusIds: namedIds.length > 0 ? namedIds : inferredIds,
    buildings: [...buildingByName.values()],
  };
}

/** Returns null if the article announces no water cut, power cut or library closure. */
export function extractDisruption(
  article: Pick<Article, 'title' | 'paragraphs'>,
  publishedDate: SchoolDate | null,
): Disruption | null {
  const lines = [article.title, ...article.paragraphs];
  const kind =
    classifyText(normalizeText(article.title)) ?? classifyText(normalizeText(lines.join('。')));
  if (!kind) return null;

  const affectedText = normalizeText(
    listRelevantClauses(lines)
      .filter(clause => !/不受影響|地址|請[至改]/.test(clause))
      .join(),
  );
  // Both campuses have a library, but only Bo'ai has a building of that name.
  const location = findLocation(
    kind === 'library' ? affectedText.replaceAll('圖書館', '') : affectedText,
  );
  return { kind, intervals: findIntervals(article, publishedDate), ...location };
}
