import type { TextSpan } from '@nextbell/contract/article';
import { useTranslatedTexts } from './useTranslatedTexts';

/** Joins spans that differ only in weight, so that the translator receives whole sentences. */
function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous?.url === span.url) {
      previous.text += span.text;
      previous.isBold &&= span.isBold;
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** Translates a paragraph and keeps its links. Returns `spans` itself if nothing is translated. */
export function useTranslatedSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans = mergeSpans(spans);
  const texts = useTranslatedTexts(mergedSpans.map(span => span.text));
  if (mergedSpans.every((span, index) => span.text === texts[index])) return spans;

  // Chinese has no spaces around a link, but its translation needs them.
  const space: TextSpan = { text: ' ', isBold: false, url: null };
  return mergedSpans
    .flatMap((span, index) => [space, { ...span, text: texts[index] ?? span.text }])
    .slice(1);
}
