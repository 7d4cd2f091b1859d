/** Marks in a paper's HTML, where its printout is cut. Typed text is escaped, so holds none. */
export const SEAMS = {
  letterhead: '<!--letterhead-->',
  table: '<!--table-->',
  row: '<!--row-->',
  tableEnd: '<!--end-->',
};
