// What every paper gains on its way to the printer.
import escapeHtml from 'escape-html';
import { SEAMS } from '../constants/seams.js';
import { dotted, tidy } from '../utils/text.js';

// Heights in points. A page keeps some room to spare, since rows are only estimated.
const PAGE_HEIGHT = { portrait: 660, landscape: 450 };
const TITLE_HEIGHT = 130;
const LINE_HEIGHT = 13.5;
const ROW_PADDING = 6.5;
const SMALL_PRINT = 0.85;

const TABLE = new RegExp(`${SEAMS.table}([^]*?)${SEAMS.tableEnd}`, 'g');

function heightOf(row) {
  const cells = row.split('</td>').slice(0, -1);
  // Figures and dates never wrap, so words get the width that the other columns leave.
  const lettersInLine = Math.max(16, 100 - 13 * cells.length);
  function blockHeight(block) {
    const scale = block.startsWith('<small') ? SMALL_PRINT : 1;
    const { length } = tidy(block.replace(/<[^>]*>/g, ''));
    return Math.ceil((length * scale) / lettersInLine) * LINE_HEIGHT * scale;
  }
  const cellHeight = (cell) =>
    cell.split(/(?=<(?:small|p|br|div)\b)/).reduce((sum, block) => sum + blockHeight(block), 0);
  return ROW_PADDING + Math.max(LINE_HEIGHT, ...cells.map(cellHeight));
}

/** Cuts a table into tables of less than a page, each under the same headings. */
function cutIntoPages(table, pageHeight) {
  const [top, ...rows] = table.split(SEAMS.row);
  const pages = [[]];
  let room = pageHeight - TITLE_HEIGHT;
  for (const row of rows) {
    const height = heightOf(row);
    if (height > room && pages.at(-1).length) {
      pages.push([]);
      room = pageHeight;
    }
    pages.at(-1).push(row);
    room -= height;
  }
  return pages.map((page) => top + page.join('')).join('</tbody></table></div>');
}

const withHeadingsOnEachPage = ({ html, landscape }) =>
  html
    .replace('</style>', '.table { break-inside: avoid; }</style>')
    .replace(TABLE, (_, table) =>
      cutIntoPages(table, landscape ? PAGE_HEIGHT.landscape : PAGE_HEIGHT.portrait),
    );

/** A document's HTML under the contractor's name, for a printer that may not repeat headings. */
export function printout(document, { contractorName, contractorPhone }, { repeatsHeadings }) {
  const html = repeatsHeadings ? document.html : withHeadingsOnEachPage(document);
  const contractor = dotted(contractorName, contractorPhone);
  const letterhead = contractor ? `<p class="letterhead">${escapeHtml(contractor)}</p>` : '';
  // Given as a function, so that a $ in the name stays a $.
  return html.replace(SEAMS.letterhead, () => letterhead);
}
