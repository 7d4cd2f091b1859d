export { isOverdue as backupIsOverdue } from '../services/backup/health.js';
