import { useEffect, useState } from 'react';
import { useServices } from '../contexts/services.js';
import { useToday } from '../contexts/today.js';
import { useReadAhead } from '../queries/useReadAhead.js';
import { dashboardReads } from '../screens/dashboard/DashboardScreen.js';

/** False until the figures that the app opens on are in, so that the splash lifts onto them. */
export function useFirstFigures(site) {
  const readAhead = useReadAhead();
  const { settings } = useServices();
  const today = useToday();
  const [waiting, setWaiting] = useState(
    () => site && dashboardReads(site.id, settings.get(), today),
  );
  useEffect(() => {
    if (waiting) readAhead(waiting).then(() => setWaiting(null));
  }, [readAhead, waiting]);
  return !waiting;
}
