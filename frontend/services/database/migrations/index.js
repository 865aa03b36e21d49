import { INITIAL_SCHEMA } from './001-initial-schema.js';

/** The SQL at index N takes `PRAGMA user_version` from N to N + 1. Released entries never change. */
export const MIGRATIONS = [INITIAL_SCHEMA];
