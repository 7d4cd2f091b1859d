export { sheet as daySheet, unmarkedDays } from '../services/attendance/attendance.js';
