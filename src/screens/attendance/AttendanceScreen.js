import { Button, IconButton } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useSite } from '../../contexts/site.js';
import { useToday } from '../../contexts/today.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { DaySheet } from './DaySheet.js';

export function AttendanceScreen() {
  const link = useLink();
  const site = useSite();
  const today = useToday();
  const actions = (
    <>
      <Button label="Payday" {...link('Payday')} />
      <IconButton
        icon="account-plus-outline"
        tone="primary"
        label="Add workers to this site"
        {...link('AssignWorkers')}
      />
    </>
  );
  // Keyed by today, so that a sheet left open overnight starts the new day on the new day.
  return (
    <TabScreen actions={actions}>
      <DaySheet key={today} siteId={site.id} startDate={today} />
    </TabScreen>
  );
}

/** One day's sheet, opened at a worker from their calendar or from a list of entries. */
export function DayScreen({ route }) {
  const site = useRouteSite(route);
  const { date, workerId } = route.params;
  return (
    <Screen title="Attendance" subtitle={site.name}>
      <DaySheet siteId={site.id} startDate={date} startWorkerId={workerId} />
    </Screen>
  );
}
