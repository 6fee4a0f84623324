import { AppError } from '@nextbell/contract';
import type { ClosureAlert } from '@nextbell/contract/closures';
import { load } from 'cheerio';
import { decodeText } from '../http/httpClient';
import { getText } from '../parsing/html';
import { parseRequiredTimestamp } from '../parsing/timestamps';
import { parseClosureWording } from './closureWording';

const CLOSURE_ID_PREFIX = 'dgpa.gov.tw_workSchlClos_';

/** Ignores `cap:expires`, which ends before the day that an evening announcement closes. */
export function parseClosureAlerts(body: Uint8Array): ClosureAlert[] {
  const xml = decodeText(body);
  const $ = load(xml, { xml: true });
  if ($('feed').length === 0 || !xml.includes('</feed>')) {
    const reason =
      $('WarningMessage').length > 0 ? 'requires a member login' : 'is not a complete Atom feed';
    throw new AppError('page-unrecognized', `The closure response ${reason}`);
  }

  return $('entry')
    .toArray()
    .flatMap(entry => {
      const getField = (name: string): string => getText($(entry).children(name));
      const id = getField('id');
      const isActualAlert =
        getField('cap\\:status') === 'Actual' &&
        ['Alert', 'Update'].includes(getField('cap\\:msgType'));
      if (!id.startsWith(CLOSURE_ID_PREFIX) || !isActualAlert) return [];

      const announcedAt = parseRequiredTimestamp(getField('updated'), 'updated');
      const wording = parseClosureWording(getField('summary'), announcedAt);
      return wording ? [{ id, announcedAt, ...wording }] : [];
    });
}
