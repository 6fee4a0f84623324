import type { TextSpan } from '@nextbell/contract/article';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { resolveWebUrl } from './board';

export type SpanStyle = Omit<TextSpan, 'text'>;

export const PLAIN_STYLE: SpanStyle = { isBold: false, url: null };
export const BLOCK_TAG_PATTERN =
  /^(p|div|section|blockquote|pre|h[1-6]|[uod]l|li|d[td]|table|caption|t[rdh])$/;
export const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+/;
/** ASCII only, because Chinese prose continues after a URL without a space. */
const WEB_URL_PATTERN = /https?:\/\/[\w.~:/?#@!$&*+,;=%-]*[\w/=#-]/;
const BARE_LINK_PATTERN = new RegExp(`(${WEB_URL_PATTERN.source}|${EMAIL_PATTERN.source})`);

function resolveLinkUrl(href: string | undefined, pageUrl: string): string | null {
  if (!href || href.startsWith('#') || !URL.canParse(href, pageUrl)) return null;
  const url = new URL(href, pageUrl);
  return ['tel:', 'mailto:'].includes(url.protocol) ? url.href : resolveWebUrl(href, pageUrl);
}

export function inheritStyle(element: Element, parentStyle: SpanStyle, pageUrl: string): SpanStyle {
  return {
    isBold: parentStyle.isBold || ['b', 'strong', 'th'].includes(element.name),
    url: element.name === 'a' ? resolveLinkUrl(element.attribs.href, pageUrl) : parentStyle.url,
  };
}

/** Links the URLs and email addresses that an editor left as plain text. */
function linkBareAddresses(span: TextSpan): TextSpan[] {
  if (span.url !== null) return [span];
  // `split` puts the captured addresses at the odd indexes.
  return span.text.split(BARE_LINK_PATTERN).map((text, index) => {
    if (index % 2 === 0) return { ...span, text };
    return {
      ...span,
      text,
      url: WEB_URL_PATTERN.test(text) ? resolveWebUrl(text, text) : `mailto:${text}`,
    };
  });
}

/** Merges adjacent spans of one style and collapses whitespace. Returns none for blank text. */
export function normalizeSpans(spans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  let pendingText = '';
  for (const span of spans) {
    pendingText += span.text;
    // A blank span joins the next one, so that its line break is not doubled.
    if (span.text.trim() === '') continue;
    const previous = mergedSpans.at(-1);
    if (previous?.isBold === span.isBold && previous.url === span.url) previous.text += pendingText;
    else mergedSpans.push({ ...span, text: pendingText });
    pendingText = '';
  }
  return mergedSpans
    .map((span, index) => {
      let text = span.text.replace(/\s+/g, whitespace => (whitespace.includes('\n') ? '\n' : ' '));
      if (index === 0) text = text.trimStart();
      if (index === mergedSpans.length - 1) text = text.trimEnd();
      return { ...span, text };
    })
    .flatMap(linkBareAddresses)
    .filter(span => span.text !== '');
}

/** Flattens `node` into spans, with a line break after each block element. */
export function collectSpans(node: AnyNode, parentStyle: SpanStyle, pageUrl: string): TextSpan[] {
  if (isText(node)) return [{ ...parentStyle, text: node.data }];
  if (!isTag(node)) return [];
  const style = inheritStyle(node, parentStyle, pageUrl);
  const spans = node.children.flatMap(child => collectSpans(child, style, pageUrl));
  return BLOCK_TAG_PATTERN.test(node.name) ? [...spans, { ...style, text: '\n' }] : spans;
}
