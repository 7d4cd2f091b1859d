import { DayScreen } from './AttendanceScreen.js';

export const attendanceRoutes = {
  Day: () => DayScreen,
};
