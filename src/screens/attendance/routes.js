import { DayScreen } from './AttendanceScreen.js';
import { DayLabourFormScreen } from './DayLabourFormScreen.js';

export const attendanceRoutes = {
  Day: () => DayScreen,
  DayLabourForm: () => DayLabourFormScreen,
};
