import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { useRead, useReadKey } from '../../hooks/useRead.js';

/**
 * A day's `rows` by worker, with taps that are still being saved laid over them.
 * `paintWhile(row, saving)` shows a row at once. When `saving` ends, the saved row takes over, or
 * the old one is back.
 */
export function useDayRows(day) {
  const client = useQueryClient();
  const key = useReadKey('attendance.sheet', day);
  const saved = useRead('attendance.sheet', day);
  const [taps, setTaps] = useState([]);
  const rows = saved && new Map([...saved, ...taps].map((row) => [row.workerId, row]));

  const shown = useRef(rows);
  useLayoutEffect(() => {
    shown.current = rows;
  });

  function paintWhile(tap, saving) {
    const putIn = (savedRow) => (all) =>
      all?.map((row) => (row.workerId === tap.workerId ? savedRow : row));
    setTaps((earlier) => [...earlier, tap]);
    return saving
      .then((savedRow) => client.setQueryData(key, putIn(savedRow)))
      .finally(() => setTaps((all) => all.filter((other) => other !== tap)));
  }

  return { rows, paintWhile, rowOf: (workerId) => shown.current.get(workerId) };
}
