import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { useOverlays } from '../../contexts/overlays.js';
import { useBooks, useServices } from '../../contexts/services.js';
import { useAttempt, useUndo } from '../../hooks/useAction.js';
import { daySheet } from '../../queries/attendance.js';
import { queryOf, withNewAnswers } from '../../queries/client.js';
import { useRead } from '../../queries/useRead.js';

const rowsAfter = (changes) => new Map(changes.map(({ after }) => [after.workerId, after]));

/** A row as the latest tap on it has painted it. Each tap is a map of rows by worker. */
export const asTapped = (row, taps) =>
  taps.findLast((tap) => tap.has(row.workerId))?.get(row.workerId) ?? row;

/** An Undo over another day's sheet would seem to be for that day, and a save can end after the turn. */
function useUndoWhileShown() {
  const { withdrawAction } = useOverlays();
  const showUndo = useUndo();
  const isShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isShown.current = true;
      return () => {
        isShown.current = false;
        withdrawAction();
      };
    }, [withdrawAction]),
  );
  return (message, work) => isShown.current && showUndo(message, work);
}

/**
 * A day's `saved` rows, a store of the taps that are `pending`, and the `sheet` that actions work on.
 * Rows and the footer follow that store themselves, so a tap redraws nothing else.
 */
export function useDayRows(day) {
  const client = useQueryClient();
  const { store } = useServices();
  const { attendance } = useBooks();
  const attempt = useAttempt();
  const showUndo = useUndoWhileShown();
  const saved = useRead(daySheet, day);
  const [pending] = useState(() => createStore(() => ({ taps: [] })));
  const key = () => queryOf(store.getState(), daySheet, day).queryKey;

  /** Shows changes at once. When `saving` ends, those that it made take over, or the old rows are back. */
  function paintWhile(painted, saving) {
    const tap = rowsAfter(painted);
    const lift = () =>
      pending.setState(({ taps }) => ({ taps: taps.filter((other) => other !== tap) }));
    function keep(changes) {
      const kept = rowsAfter(changes);
      const asKept = (row) =>
        kept.has(row.workerId) ? { ...row, ...kept.get(row.workerId) } : row;
      client.setQueryData(key(), (all) => all?.map(asKept));
      // That marks the rows as true, though a hidden sheet has not read what other saves changed.
      client.invalidateQueries({ queryKey: key(), type: 'inactive' });
      return changes;
    }
    pending.setState(({ taps }) => ({ taps: [...taps, tap] }));
    // Lifted in the frame that draws the saved rows, so that the old ones never show in between.
    return saving.then(keep).finally(() => void withNewAnswers(lift));
  }

  /** Runs one of the sheet's saves, and resolves to the changes that it made. */
  async function save(work, input, painted = []) {
    const { result = [] } = await attempt((confirmed) =>
      paintWhile(painted, work({ ...day, ...input, confirmed })),
    );
    return result;
  }

  function offerUndo(message, changes) {
    if (changes.length)
      showUndo(message, (confirmed) => attendance.undo({ ...day, changes, confirmed }));
  }

  const asShown = (one) => asTapped(one, pending.getState().taps);
  const rows = () => client.getQueryData(key()).map(asShown);
  const row = (id) => asShown(client.getQueryData(key()).find(({ workerId }) => workerId === id));

  return { saved, pending, sheet: { rows, row, save, offerUndo } };
}
