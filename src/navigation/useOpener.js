import { useImperativeHandle } from 'react';
import { openerRef } from '../contexts/navigation.js';
import { useToday } from '../contexts/today.js';
import { moveWhenRead } from '../queries/moveWhenRead.js';
import { useReadAhead } from '../queries/useReadAhead.js';

/** A screen lists its first reads in `opensWith(scope, today)`. The scope is the site and its params. */
export function useOpener(screens, siteId) {
  const readAhead = useReadAhead();
  const today = useToday();
  useImperativeHandle(openerRef, () => (name, params, move) => {
    const reads = screens[name]?.().opensWith?.({ siteId, ...params }, today) ?? [];
    return moveWhenRead(readAhead(reads), move);
  });
}
