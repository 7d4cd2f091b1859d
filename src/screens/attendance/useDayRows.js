import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useLedger } from '../../contexts/ledger.js';
import { queryOf } from '../../hooks/readQueries.js';
import { useRead } from '../../hooks/useRead.js';

const byWorker = (rows) => new Map(rows.map((row) => [row.workerId, row]));

/**
 * A day's `rows` by worker, with taps that are still being saved laid over them.
 * `paintWhile(rows, saving, rowsIn)` shows rows at once. When `saving` ends, the rows in its result
 * take over, or the old ones are back.
 */
export function useDayRows(day) {
  const client = useQueryClient();
  const { queryKey } = queryOf(useStore(useLedger().store), 'attendance.sheet', day);
  const saved = useRead('attendance.sheet', day);
  const [taps, setTaps] = useState([]);
  const rows = saved && byWorker([...saved, ...taps.flat()]);

  const shown = useRef(rows);
  useLayoutEffect(() => {
    shown.current = rows;
  });

  function paintWhile(tap, saving, rowsIn) {
    const putIn = (savedRows) => (all) => all && [...byWorker([...all, ...savedRows]).values()];
    setTaps((earlier) => [...earlier, tap]);
    return saving
      .then((result) => {
        client.setQueryData(queryKey, putIn(rowsIn(result)));
        return result;
      })
      .finally(() => setTaps((all) => all.filter((other) => other !== tap)));
  }

  return { rows, paintWhile, shownRows: () => shown.current };
}
