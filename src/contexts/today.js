import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../utils/dates.js';
import { guardedContext } from './guardedContext.js';
import { useServices } from './services.js';

const [TodayContext, useToday] = guardedContext('today');
export { useToday };

const LOOK_EVERY_MS = 1000;

/** Follows the phone's calendar day, through midnight, sleep and a changed clock. */
export function TodayProvider({ children }) {
  const { now } = useServices().device;
  const client = useQueryClient();
  const [today, setToday] = useState(() => dayOf(now()));

  useEffect(() => {
    function look() {
      if (dayOf(now()) === today) return;
      setToday(dayOf(now()));
      // A read that is under way began yesterday, so it starts over too.
      client.cancelQueries().then(() => client.invalidateQueries());
    }
    const timer = setInterval(look, LOOK_EVERY_MS);
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [now, client, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
