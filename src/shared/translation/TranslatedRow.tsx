import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../design-system/ListRow';
import { useTranslatedTexts } from './useTranslatedTexts';

/** `ListRow` for the school's own words. Its screen must also show a `TranslationNotice`. */
export function TranslatedRow(props: ListRowProps): ReactNode {
  const [title = '', subtitle, value] = useTranslatedTexts([
    props.title,
    props.subtitle ?? '',
    props.value ?? '',
  ]);
  return <ListRow {...props} title={title} subtitle={subtitle} value={value} />;
}
