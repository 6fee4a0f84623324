import type { DatedItem } from '../schedule/datedItem';
import { useTranslatedTexts } from './useTranslatedTexts';

export function useTranslatedItem<Item extends DatedItem>(item: Item): Item {
  const field = item.translatableField;
  const [text] = useTranslatedTexts(field ? [item[field]] : []);
  return field ? { ...item, [field]: text } : item;
}
