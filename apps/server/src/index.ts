export { runAdmin } from './admin/run-admin';
export { adminTasks } from './admin/tasks';
export { backUp } from './backup/backup';
export { restore } from './backup/restore';
export { readConfig, usesPostgres, type Config } from './config';
export type { Context } from './context';
export { Refusal, SetupError } from './errors';
export { startServer, startWorker, type Running, type RunningServer } from './server';
export { firstAccountLink } from './features/accounts/sign-up';
