export { dashboardFigures } from '../services/dashboard/dashboard.js';
export { dayReport } from '../services/dashboard/dayReport.js';
export { entriesAhead } from '../services/dashboard/entriesAhead.js';
