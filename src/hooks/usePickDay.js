import { useOverlays } from '../contexts/overlays.js';
import { useServices } from '../contexts/services.js';
import { dayOf, momentOf } from '../utils/dates.js';
import { useAttempt } from './useAction.js';

/** Opens the phone's date picker, which offers no day after today unless it may look `ahead`. */
export function usePickDay({ ahead } = {}) {
  const { pickDate, now } = useServices().device;
  const { showCalendar } = useOverlays();
  const attempt = useAttempt();
  return async (day, onPick) => {
    const bounds = { value: momentOf(day), max: ahead ? undefined : now() };
    const inDialog = (Calendar) => showCalendar({ Calendar, ...bounds });
    const { result } = await attempt(
      () => pickDate({ ...bounds, present: inDialog }),
      'The calendar did not open',
    );
    if (result) onPick(dayOf(result));
  };
}
