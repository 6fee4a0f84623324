import { AppError } from '@nextbell/contract';
import { load, type Cheerio, type CheerioAPI } from 'cheerio';
import type { AnyNode } from 'domhandler';

export type HtmlDocument = CheerioAPI;
export type HtmlSelection = Cheerio<AnyNode>;

export interface HtmlForm {
  action: string;
  fields: Record<string, string>;
}

export interface SelectOption {
  value: string;
  label: string;
  isSelected: boolean;
}

export function parseHtml(html: string): HtmlDocument {
  const $ = load(html);
  $('br').replaceWith('\n');
  return $;
}

/** `\s` also matches the U+00A0, U+3000 and U+FEFF that the school uses as padding. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function getText(selection: HtmlSelection): string {
  return collapseWhitespace(selection.text());
}

export function getLines(selection: HtmlSelection): string[] {
  return selection.text().split('\n').map(collapseWhitespace).filter(Boolean);
}

/** The page's text without scripts, which contain error phrases even on healthy pages. */
export function getVisibleText($: HtmlDocument): string {
  const body = $('body').clone();
  body.find('script, style').remove();
  return getText(body);
}

/** The quoted arguments that `onclick` passes to `functionName`, as in `go_next('115','1')`. */
export function getClickArguments(selection: HtmlSelection, functionName: string): string[] {
  const argumentList = selection.attr('onclick')?.split(`${functionName}(`)[1]?.split(')')[0] ?? '';
  return [...argumentList.matchAll(/['"]([^'"]*)['"]/g)].map(([, argument = '']) =>
    argument.trim(),
  );
}

/** The message of the first `alert` call in `script`, or an empty string. */
export function findAlertMessage(script: string): string {
  const message = /alert\(\s*(["'])(.*?)\1\s*\)/s.exec(script)?.[2] ?? '';
  return collapseWhitespace(message.replace(/\\[nr]/g, ' ').replace(/\\(["'])/g, '$1'));
}

export function parseForm($: HtmlDocument, selector: string): HtmlForm {
  const form = $(selector).first();
  if (form.length === 0) throw new AppError('page-unrecognized', `No form matches ${selector}`);
  const entries = form
    .serializeArray()
    .map(({ name, value }) => [name.trim(), value.trim()] as const);
  return { action: form.attr('action')?.trim() ?? '', fields: Object.fromEntries(entries) };
}

export function parseSelectOptions($: HtmlDocument, name: string): SelectOption[] {
  const [select] = $(`select[name="${name}"], select#${name}`);
  if (!select) throw new AppError('page-unrecognized', `No select named ${name}`);
  // Not `find`, which takes quadratic time in the number of children.
  return $('option')
    .toArray()
    .filter(option => $.contains(select, option))
    .map(option => ({
      value: option.attribs.value?.trim() ?? '',
      label: getText($(option)),
      isSelected: 'selected' in option.attribs,
    }));
}
