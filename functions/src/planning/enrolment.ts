import { AppError, getErrorCode, normalizeText, type SchoolDate } from '@nextbell/contract';
import {
  ENROLMENT_TITLE_PATTERN,
  findPhaseKind,
  type CreditLimits,
  type EnrolmentPhase,
} from '@nextbell/contract/enrolment';
import { getVisibleText, type HtmlDocument } from '../parsing/html';
import { parseRequiredNumber } from '../parsing/numbers';
import type { Settings } from '../settings';
import { findMenuItem } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { openTermSelector } from '../sis/terms';
import { ARTICLE_PATH_PATTERN } from '../website/board';
import { parseProseIntervals } from '../website/proseIntervals';
import { loadArticle, loadBoard } from '../website/sources';

const CREDIT_LIMITS_TARGET = { labels: ['學分上下限', '學分上限'] };
const MAX_NOTICE_COUNT = 4;

/** Assumed layout: each label is followed by its value. Null if the page has no record. */
export function parseCreditLimits($: HtmlDocument): CreditLimits | null {
  const text = normalizeText(getVisibleText($));
  if (text.includes('查無')) return null;
  const min = parseRequiredNumber(/學分下限:?([\d.]+)/.exec(text)?.[1], 'minimum credits');
  const max = parseRequiredNumber(/學分上限:?([\d.]+)/.exec(text)?.[1], 'maximum credits');
  if (min > max)
    throw new AppError('page-unrecognized', `Minimum credits ${min} exceed maximum ${max}`);
  return { min, max };
}

export async function fetchCreditLimits(
  session: SisSession,
  termId: string,
): Promise<CreditLimits | null> {
  if (!findMenuItem(session.menu, CREDIT_LIMITS_TARGET)) return null;
  const selector = await openTermSelector(session, CREDIT_LIMITS_TARGET);
  return parseCreditLimits((await selector.fetchTermPage(termId)).$);
}

/** A phase is read only from a sentence that has both its name and exactly one time span. */
export function extractPhases(
  paragraphs: string[],
  publishedDate: SchoolDate | null,
): EnrolmentPhase[] {
  return paragraphs
    .flatMap(paragraph => paragraph.split(/[。；]/))
    .flatMap(sentence => {
      const kind = findPhaseKind(sentence);
      if (kind === null || /結果|抽籤|篩選/.test(sentence)) return [];
      const [interval, ...otherIntervals] = parseProseIntervals(sentence, publishedDate);
      return interval && otherIntervals.length === 0 ? [{ kind, ...interval }] : [];
    });
}

/**
 * Null if the notice is not an article. An unreachable one throws, because it may correct the
 * dates in the others.
 */
async function loadNoticePhases(
  settings: Settings,
  { url, publishedDate }: { url: string; publishedDate: SchoolDate | null },
): Promise<EnrolmentPhase[] | null> {
  try {
    const { paragraphs } = await loadArticle(settings, url);
    return extractPhases(paragraphs, publishedDate).map(phase => ({ ...phase, url }));
  } catch (error) {
    if (getErrorCode(error) === 'page-unrecognized') return null;
    throw error;
  }
}

export async function loadEnrolmentPhases(settings: Settings): Promise<EnrolmentPhase[]> {
  const boardUrl = settings.ENROLMENT_BOARD_URL?.trim();
  if (!boardUrl) return [];
  const notices = (await loadBoard(settings, boardUrl)).items
    .filter(
      ({ title, url }) => ENROLMENT_TITLE_PATTERN.test(title) && ARTICLE_PATH_PATTERN.test(url),
    )
    .filter(({ url }) => new URL(url).origin === new URL(boardUrl).origin)
    .slice(0, MAX_NOTICE_COUNT);
  const phasesByNotice = await Promise.all(
    notices.map(notice => loadNoticePhases(settings, notice)),
  );
  const readablePhases = phasesByNotice.filter(phases => phases !== null);
  if (notices.length > 0 && readablePhases.length === 0)
    throw new AppError('page-unrecognized', 'No enrolment notice is an article');
  return readablePhases.flat();
}
