import { DayReportScreen } from './DayReportScreen.js';
import { EntriesAheadScreen } from './EntriesAheadScreen.js';

export const dashboardRoutes = {
  DayReport: () => DayReportScreen,
  EntriesAhead: () => EntriesAheadScreen,
};
