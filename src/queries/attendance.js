export { draft as dayLabourDraft, dayLabourIn } from '../services/attendance/dayLabour.js';
export { sheet as daySheet, unmarkedDays } from '../services/attendance/sheet.js';
