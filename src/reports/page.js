import escapeHtml from 'escape-html';
import { SEAMS } from '../constants/seams.js';
import { formatDay, formatPeriod } from '../utils/dates.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template whose values are always text, unless they were made by this same tag. */
export const markup = (strings, ...values) =>
  new Markup(strings.reduce((text, next, index) => text + render(values[index - 1]) + next));

const seam = (name) => new Markup(SEAMS[name]);

export const periodWords = ({ from, to }) =>
  from ? formatPeriod({ from, to }) : `Up to ${formatDay(to)}`;

const STYLE = markup`
  body { margin: 0; font: 10pt/1.35 Hind, 'Noto Sans', 'Noto Sans Devanagari', sans-serif; color: #111; }
  header { display: flex; justify-content: space-between; gap: 16pt; border-bottom: 2pt solid #1565c0; padding-bottom: 6pt; }
  header div:last-child { text-align: right; }
  h1 { margin: 0; font-size: 16pt; }
  h2 { margin: 14pt 0 4pt; font-size: 11pt; break-after: avoid; }
  .letterhead { margin-bottom: 4pt; font-size: 11pt; font-weight: 700; color: #1565c0; }
  h1, p, .text { overflow-wrap: anywhere; }
  p { margin: 0; }
  small { display: block; color: #444; font-size: 85%; }
  .figures { display: flex; flex-wrap: wrap; gap: 6pt; margin: 10pt 0; }
  .figures div { flex: auto; border: 0.5pt solid #999; border-radius: 4pt; padding: 5pt 7pt; }
  .table { margin-top: 10pt; }
  table { width: calc(100% - 1pt); border-collapse: collapse; }
  thead { display: table-header-group; }
  tr, footer { break-inside: avoid; }
  th, td { border: 0.5pt solid #999; padding: 3pt 5pt; text-align: left; vertical-align: top; }
  th, .total td { background: #e3f2fd; font-weight: 700; print-color-adjust: exact; }
  .number { text-align: right; white-space: nowrap; }
  .date { white-space: nowrap; }
  .amounts .number { width: 30%; }
  .working td { border-top-style: hidden; padding-top: 0; padding-bottom: 1.5pt; }
  .working small { display: flex; justify-content: space-between; gap: 8pt; }
  tr:not(.working) + .working { break-before: avoid; }
  .muster { font-size: 8.5pt; }
  .landscape .muster { font-size: 7.5pt; }
  .muster th, .muster td { padding: 2pt 2.5pt; vertical-align: middle; }
  .muster tbody td { height: 28pt; }
  .muster .text { min-width: 64pt; }
  .muster .day { padding: 1pt; min-width: 1.3em; text-align: center; }
  .muster .sign { width: 62pt; min-width: 62pt; }
  footer { margin-top: 10pt; }
  .signatures { display: flex; justify-content: space-between; margin: 44pt 0 10pt; }
  .signatures p { width: 40%; border-top: 0.5pt solid #111; }
`;

/**
 * An A4 document. `title` names its file, and `figures` are [label, value] pairs. With no `site`,
 * it is for all sites.
 */
export function page({
  title,
  heading,
  subheading,
  site,
  period,
  figures = [],
  body,
  signatures = [],
  footnote,
  landscape = false,
}) {
  const orientation = landscape ? 'landscape' : 'portrait';
  const { text } = markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>@page { size: A4 ${orientation}; margin: ${landscape ? 10 : 14}mm; } ${STYLE}</style></head>
<body class="${orientation}">
${seam('letterhead')}
<header>
  <div><h1>${heading}</h1><p>${subheading}</p></div>
  <div><p><b>${site?.name ?? 'All sites'}</b></p><p class="date">${period && periodWords(period)}</p></div>
</header>
<section class="figures">${figures.map(([label, value]) => markup`<div><small>${label}</small><b>${value}</b></div>`)}</section>
${body}
<footer>
  ${signatures.length > 0 && markup`<div class="signatures">${signatures.map((who) => markup`<p>${who}</p>`)}</div>`}
  <small>${footnote}</small>
</footer>
</body></html>`;
  return { title, html: text, landscape };
}

/** A table whose `head` cells top every page that its `rows` reach, on any phone. */
export function table({ title, className, head, rows }) {
  const top = markup`<div class="table">${title && markup`<h2>${title}</h2>`}
    <table class="${className}"><thead><tr>${head}</tr></thead><tbody>`;
  const body = rows
    .flat(Infinity)
    .filter(Boolean)
    .map((line) => [seam('row'), line]);
  return markup`${seam('table')}${top}${body}${seam('tableEnd')}</tbody></table></div>`;
}

export const row = (...cells) => markup`<tr>${cells}</tr>`;
export const totalRow = (...cells) => markup`<tr class="total">${cells}</tr>`;
export const wideCell = (text, columns) => markup`<td colspan="${columns}">${text}</td>`;
export const textHeads = (...labels) => labels.map((label) => markup`<th>${label}</th>`);
export const numberCells = (...values) =>
  values.map((value) => markup`<td class="number">${value}</td>`);
export const numberHeads = (...labels) =>
  labels.map((label) => markup`<th class="number">${label}</th>`);
export const dateCell = (day) => markup`<td class="date">${formatDay(day)}</td>`;
export const textCell = (text, detail) =>
  markup`<td class="text">${text}<small>${detail}</small></td>`;
