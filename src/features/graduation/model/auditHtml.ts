import type { SchoolDate } from '@nextbell/contract';
import { escapeUTF8 as escapeHtml } from 'entities/escape';
import i18next, { t } from 'i18next';
import { formatDate, joinDetails, localizeText } from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';
import { isOutstanding, type Audit } from './audit';
import { listGroups, STANDINGS } from './courses';
import type { CreditProgress } from './credits';
import { formatCategory, formatGroup, formatRules, formatThresholdProgress } from './labels';

const STYLE_SHEET = `
@page { size: A4; margin: 36pt }
body { margin: 0; color: #111827; font: 12px/1.5 -apple-system, Roboto, "Noto Sans", "PingFang TC", "Noto Sans CJK TC", sans-serif }
h1 { margin: 0; color: #047857; font-size: 26px }
h2 { margin: 22px 0 4px; font-size: 15px; page-break-after: avoid }
p { margin: 2px 0; color: #4B5563 }
.summary { margin: 16px 0 8px; padding: 12px 16px; border: 1.5px solid #047857; border-radius: 10px }
.summary strong { font-size: 18px }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit }
tr { page-break-inside: avoid }
th, td { padding: 4px 0 4px 8px; border-bottom: 1px solid #E5E7EB; text-align: right; overflow-wrap: anywhere }
th { color: #4B5563; font-weight: 600 }
th:first-child, td:first-child { width: 42%; padding-left: 0; text-align: left }`;

export interface AuditHeading {
  /** Name, student ID and department. */
  student: string;
  date: SchoolDate;
  /** Reasons why the figures may be incomplete. */
  caveats: string[];
}

type Cell = string | number;

/** Every text reaches the page through this function, so that typed markup stays text. */
function renderElement(tag: string, content: Cell): string {
  return `<${tag}>${escapeHtml(String(content))}</${tag}>`;
}

function renderTable(title: string, headers: string[], rows: Cell[][]): string {
  if (rows.length === 0) return '';
  const renderRow = (tag: string, cells: Cell[]): string =>
    `<tr>${cells.map(cell => renderElement(tag, cell)).join('')}</tr>`;
  const head = headers.length > 0 ? `<thead>${renderRow('th', ['', ...headers])}</thead>` : '';
  return `${renderElement('h2', title)}<table>${head}${rows.map(row => renderRow('td', row)).join('')}</table>`;
}

/** Keeps the school's own name, which is the one that the registrar knows. */
function formatBothNames(course: { name: string; nameEn: string | null }): string {
  return [...new Set([course.name, formatCourseName(course)])].join(' ');
}

function renderCreditTables({ categories, fields, rules }: Audit): string {
  const headers = [
    t('graduation.pdf.needed'),
    ...[...STANDINGS, 'missing' as const].map(standing => t(`graduation.standing.${standing}`)),
  ];
  const toCells = ({ target, earned, inProgress, trial, missing }: CreditProgress): Cell[] => [
    target,
    earned,
    inProgress,
    trial,
    missing - trial,
  ];
  const categoryRows = categories.map(item => [
    formatCategory(item.category, rules),
    ...toCells(item),
  ]);
  const fieldRows = fields.map(item => [localizeText(item.field.name), ...toCells(item)]);
  return (
    renderTable(t('graduation.pdf.credits'), headers, categoryRows) +
    renderTable(t('graduation.generalEducation'), headers, fieldRows)
  );
}

function renderRequirementTables({ requirements, thresholds }: Audit): string {
  const courseRows = requirements
    .filter(course => isOutstanding(course) || course.standing === 'substituted')
    .map(course => [
      formatBothNames(course),
      course.credits === null ? '' : t('schedule.credits', { count: course.credits }),
      t(`graduation.standing.${course.standing}`),
    ]);
  const thresholdRows = thresholds.map(threshold => [
    localizeText(threshold.name),
    formatThresholdProgress(threshold),
    t(threshold.isChecked ? 'common.done' : 'graduation.standing.missing'),
  ]);
  return (
    renderTable(t('graduation.missing.title'), [], courseRows) +
    renderTable(t('graduation.thresholds.title'), [], thresholdRows)
  );
}

function renderCourseTables({ courses, rules }: Audit): string {
  const tables = listGroups(rules).map(group => {
    const rows = courses
      .filter(course => course.group === group)
      .map(course => [
        formatBothNames(course),
        course.termId,
        t('schedule.credits', { count: course.credits }),
        t(`graduation.standing.${course.standing}`),
      ]);
    return renderTable(formatGroup(group, rules), [], rows);
  });
  return tables.join('');
}

/** A self-contained page for `PdfService.renderHtml`. It holds no marks. */
export function buildAuditHtml(audit: Audit, { student, date, caveats }: AuditHeading): string {
  const { total, projection, rules } = audit;
  const projectedMonth = formatDate(projection.endDate, 'monthYear');
  return [
    `<!doctype html><html lang="${escapeHtml(i18next.language)}"><head><meta charset="utf-8">`,
    renderElement('title', t('graduation.pdf.title')),
    `<style>${STYLE_SHEET}</style></head><body>`,
    renderElement('h1', t('graduation.pdf.title')),
    renderElement('p', student),
    renderElement('p', joinDetails(formatRules(rules), formatDate(date, 'fullDate'))),
    '<div class="summary">',
    renderElement(
      'strong',
      t('graduation.creditsOf', { earned: total.earned, target: total.target }),
    ),
    renderElement('p', t('graduation.projectedIn', { month: projectedMonth })),
    '</div>',
    ...[t('graduation.disclaimer'), ...caveats].map(text => renderElement('p', text)),
    renderCreditTables(audit),
    renderRequirementTables(audit),
    renderCourseTables(audit),
    '</body></html>',
  ].join('\n');
}
