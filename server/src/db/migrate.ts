import { parseDatabaseUrl } from '../config/config.js';
import { runEntryPoint } from '../config/run-entry-point.js';
import { applyMigrations } from './apply-migrations.js';

await runEntryPoint(() => applyMigrations(parseDatabaseUrl(process.env)));
