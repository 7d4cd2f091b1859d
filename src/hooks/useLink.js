import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useLedger } from '../contexts/ledger.js';
import { useSite } from '../contexts/site.js';
import { useToday } from '../contexts/today.js';
import { OPENING_READS } from '../navigation/openingReads.js';
import { PAGED, queryOf } from './readQueries.js';

// Long enough for a finger to lift, or for the app to finish starting.
const HELD_MS = 3000;

/** Starts the reads that a screen opens with, so that its first frame has its figures. */
export function useReadAhead() {
  const client = useQueryClient();
  const { store } = useLedger();
  const today = useToday();
  const held = (name, input) => ({ ...queryOf(store.getState(), name, input), gcTime: HELD_MS });
  // A failure is for the screen to show, if it is opened.
  const ahead = {
    today,
    read: (name, input) => client.query(held(name, input)).catch(() => null),
    pages: (name, input) =>
      client.infiniteQuery({ ...held(name, input), ...PAGED }).catch(() => null),
  };
  return (screen, scope) => OPENING_READS[screen]?.(ahead, scope);
}

/** `link(screen, params)` gives the props of a control that opens a screen, reading as the finger lands. */
export function useLink() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  const siteId = useSite()?.id;
  return (screen, params) => ({
    onPressIn: () => readAhead(screen, { siteId, ...params }),
    onPress: () => navigation.navigate(screen, params),
  });
}
