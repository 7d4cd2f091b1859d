import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useRead, useReadKey } from '../../hooks/useRead.js';

const replaceRow = (rows, changed) =>
  rows?.map((row) => (row.workerId === changed.workerId ? changed : row));

/**
 * A day's rows, with taps that are still being saved laid over them. `paintWhile(row, saving)`
 * shows `row` at once. When `saving` ends, the saved row takes over, or the old one is back.
 */
export function useDayRows(day) {
  const client = useQueryClient();
  const key = useReadKey('attendance.sheet', day);
  const saved = useRead('attendance.sheet', day);
  const [taps, setTaps] = useState([]);

  function paintWhile(row, saving) {
    setTaps((earlier) => [...earlier, row]);
    return saving
      .then((savedRow) => client.setQueryData(key, (rows) => replaceRow(rows, savedRow)))
      .finally(() => setTaps((all) => all.filter((tap) => tap !== row)));
  }

  return [taps.reduce(replaceRow, saved), paintWhile];
}
