import type { DatedItem } from '../schedule/datedItem';
import { useTranslatedTexts } from './useTranslatedTexts';

/** The field that has the school's own words. The app or the student wrote the others. */
function findSchoolField({ kind, interval, url }: DatedItem): 'title' | 'source' | null {
  if (kind === 'loan') return 'source';
  const isUndatedNotice = interval === null && url !== undefined;
  return isUndatedNotice || ['deadline', 'event', 'job'].includes(kind) ? 'title' : null;
}

export function useTranslatedItem<Item extends DatedItem>(item: Item): Item {
  const field = findSchoolField(item);
  const [text] = useTranslatedTexts(field ? [item[field]] : []);
  return field ? { ...item, [field]: text } : item;
}
