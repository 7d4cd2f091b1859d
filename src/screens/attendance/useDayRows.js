import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore } from 'zustand';
import { useServices } from '../../contexts/services.js';
import { daySheet } from '../../queries/attendance.js';
import { queryOf } from '../../queries/client.js';
import { useRead } from '../../queries/useRead.js';

const byWorker = (rows) => new Map(rows.map((row) => [row.workerId, row]));

/** A row as the latest tap on it has painted it. Each tap is a map of rows by worker. */
export const asTapped = (row, taps) =>
  taps.findLast((tap) => tap.has(row.workerId))?.get(row.workerId) ?? row;

/**
 * A day's `saved` rows, and a store of the taps that are still being saved. Rows and the footer
 * follow that store themselves, so a tap redraws nothing else.
 */
export function useDayRows(day) {
  const client = useQueryClient();
  const { store } = useServices();
  const saved = useRead(daySheet, day);
  const [pending] = useState(() => createStore(() => ({ taps: [] })));
  const key = () => queryOf(store.getState(), daySheet, day).queryKey;

  /** Shows `rows` at once. When `saving` ends, the `rowsIn` its result take over, or the old ones are back. */
  function paintWhile(rows, saving, rowsIn) {
    const tap = byWorker(rows);
    const lift = () =>
      pending.setState(({ taps }) => ({ taps: taps.filter((other) => other !== tap) }));
    function keep(result) {
      const kept = [byWorker(rowsIn(result))];
      client.setQueryData(key(), (all) => all?.map((row) => asTapped(row, kept)));
      return result;
    }
    pending.setState(({ taps }) => ({ taps: [...taps, tap] }));
    // Lifted in the frame that draws the saved rows, so that the old ones never show in between.
    return saving.then(keep).finally(() => notifyManager.schedule(lift));
  }

  const shownRows = () =>
    client.getQueryData(key()).map((row) => asTapped(row, pending.getState().taps));

  return { saved, pending, paintWhile, shownRows };
}
