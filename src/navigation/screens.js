import { attendanceRoutes } from '../screens/attendance/routes.js';
import { RestoreScreen } from '../screens/backup/RestoreScreen.js';
import { backupRoutes } from '../screens/backup/routes.js';
import { challansRoutes } from '../screens/challans/routes.js';
import { dashboardRoutes } from '../screens/dashboard/routes.js';
import { moneyRoutes } from '../screens/money/routes.js';
import { moreRoutes } from '../screens/more/routes.js';
import { photosRoutes } from '../screens/photos/routes.js';
import { SiteFormScreen } from '../screens/sites/SiteFormScreen.js';
import { SitesScreen } from '../screens/sites/SitesScreen.js';
import { stockRoutes } from '../screens/stock/routes.js';
import { suppliersRoutes } from '../screens/suppliers/routes.js';
import { wagesRoutes } from '../screens/wages/routes.js';
import { workersRoutes } from '../screens/workers/routes.js';
import { worksRoutes } from '../screens/works/routes.js';
import { Tabs } from './Tabs.js';

// Each screen sits behind a function, so that its code first runs when it is opened.

/** These exist only while there is a site. The first screen that exists is the one that opens. */
export const SITE_SCREENS = {
  Tabs: () => Tabs,
  ...attendanceRoutes,
  ...workersRoutes,
  ...wagesRoutes,
  ...challansRoutes,
  ...stockRoutes,
  ...worksRoutes,
  ...photosRoutes,
  ...suppliersRoutes,
  ...moneyRoutes,
  ...dashboardRoutes,
  ...moreRoutes,
  ...backupRoutes,
};

export const GENERAL_SCREENS = {
  Sites: () => SitesScreen,
  SiteForm: () => SiteFormScreen,
  Restore: () => RestoreScreen,
};
