import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../design-system/ListRow';
import { useTranslatedText } from './useTranslatedTexts';

/** `ListRow` whose `title` is the school's own words. Its screen must also show a `TranslationNotice`. */
export function TranslatedRow({ title, ...rowProps }: ListRowProps): ReactNode {
  return <ListRow {...rowProps} title={useTranslatedText(title)} />;
}
