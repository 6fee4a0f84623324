import type { ArticleBlock, TextSpan } from '@nextbell/contract/article';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import {
  BLOCK_TAG_PATTERN,
  collectSpans,
  inheritStyle,
  normalizeSpans,
  PLAIN_STYLE,
  type SpanStyle,
} from './articleSpans';
import { resolveWebUrl } from './board';

const MAX_CELL_SPAN = 50;
const BULLET = '•';

function listChildren(element: Element, ...tagNames: string[]): Element[] {
  return element.children.filter(isTag).filter(child => tagNames.includes(child.name));
}

function hasDescendant(element: Element, ...tagNames: string[]): boolean {
  return element.children
    .filter(isTag)
    .some(child => tagNames.includes(child.name) || hasDescendant(child, ...tagNames));
}

function parseCellSpan(attribute: string | undefined): number {
  return Math.min(Math.max(Math.trunc(Number(attribute)) || 1, 1), MAX_CELL_SPAN);
}

/** Returns null for a table that only lays content out. Merged cells keep their columns aligned. */
function parseDataTable(table: Element, pageUrl: string): ArticleBlock | null {
  const cellsByRow = listChildren(table, 'thead', 'tbody', 'tfoot')
    .flatMap(section => listChildren(section, 'tr'))
    .map(row => listChildren(row, 'th', 'td'));
  if (cellsByRow.every(cells => cells.length < 2) || hasDescendant(table, 'table', 'img'))
    return null;

  const grid = cellsByRow.map((): (TextSpan[] | undefined)[] => []);
  for (const [rowIndex, cells] of cellsByRow.entries()) {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex]?.[columnIndex]) columnIndex++;
      const spans = normalizeSpans(collectSpans(cell, PLAIN_STYLE, pageUrl));
      for (const row of grid.slice(rowIndex, rowIndex + parseCellSpan(cell.attribs.rowspan))) {
        for (let offset = 0; offset < parseCellSpan(cell.attribs.colspan); offset++) {
          row[columnIndex + offset] = offset === 0 ? spans : [];
        }
      }
    }
  }
  const length = Math.max(...grid.map(row => row.length));
  return {
    kind: 'table',
    rows: grid.map(row => Array.from({ length }, (_, index) => row[index] ?? [])),
  };
}

function getListMarker(item: Element): string {
  const list = item.parent;
  if (!list || !isTag(list) || list.name !== 'ol') return BULLET;
  return `${(Number(list.attribs.start) || 1) + listChildren(list, 'li').indexOf(item)}.`;
}

/** Reduces editor HTML to text, emphasis, links, lists, images and tables. */
export function parseBlocks(nodes: AnyNode[], pageUrl: string): ArticleBlock[] {
  const blocks: ArticleBlock[] = [];
  let pendingSpans: TextSpan[] = [];
  let pendingMarker: string | null = null;

  function flushSpans(kind: 'heading' | 'paragraph' = 'paragraph'): void {
    const spans = normalizeSpans(pendingSpans);
    pendingSpans = [];
    if (spans.length === 0) return;
    blocks.push(
      pendingMarker ? { kind: 'listItem', marker: pendingMarker, spans } : { kind, spans },
    );
    pendingMarker = null;
  }

  function parseEmbeddedBlock(element: Element): ArticleBlock | null {
    if (element.name === 'table') return parseDataTable(element, pageUrl);
    const url = element.name === 'img' ? resolveWebUrl(element.attribs.src, pageUrl) : null;
    return url ? { kind: 'image', url, description: element.attribs.alt?.trim() ?? '' } : null;
  }

  function visitNode(node: AnyNode, parentStyle: SpanStyle): void {
    if (isText(node)) pendingSpans.push({ ...parentStyle, text: node.data });
    if (!isTag(node)) return;

    const embeddedBlock = parseEmbeddedBlock(node);
    if (embeddedBlock) {
      flushSpans();
      blocks.push(embeddedBlock);
      return;
    }
    const isBlock = BLOCK_TAG_PATTERN.test(node.name);
    const style = inheritStyle(node, parentStyle, pageUrl);
    if (isBlock) flushSpans();
    if (node.name === 'li') pendingMarker = getListMarker(node);
    for (const child of node.children) visitNode(child, style);
    if (isBlock) flushSpans(/^h\d$/.test(node.name) ? 'heading' : 'paragraph');
    if (node.name === 'li') pendingMarker = null;
  }

  for (const node of nodes) visitNode(node, PLAIN_STYLE);
  flushSpans();
  return blocks;
}
