import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../design-system/Text';
import { useTranslatedText } from './useTranslatedTexts';

/** `Text` for the school's own words. Its screen must also show a `TranslationNotice`. */
export function TranslatedText({
  children,
  ...textProps
}: ComponentProps<typeof Text> & { children: string }): ReactNode {
  return <Text {...textProps}>{useTranslatedText(children)}</Text>;
}
