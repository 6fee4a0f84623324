import type { DatedItem } from '../schedule/datedItem';
import { useTranslatedTexts } from './useTranslatedTexts';

/** Translates an item's `title` and `source`, unless the student may have written them. */
export function useTranslatedItem<Item extends DatedItem>(item: Item): Item {
  const isStudentText = item.kind === 'task' || item.kind === 'exam';
  const [title = item.title, source = item.source] = useTranslatedTexts(
    isStudentText ? [] : [item.title, item.source],
  );
  return { ...item, title, source };
}
