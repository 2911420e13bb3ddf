import type { Migration } from "./Migration";

/** Every `key` and `value` is JSON text, which carries NULs and lone surrogates that SQLite's drivers would cut or replace. */
const sql = `
	CREATE TABLE settings (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE preferences (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE profiles (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE triggers (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE aliases (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE timers (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE plugins (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE gauges (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE gauged_profiles (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);
	CREATE TABLE variables (
		profile_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
		PRIMARY KEY (profile_id, key)
	);
	CREATE TABLE plugin_variables (
		profile_id TEXT NOT NULL, plugin_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
		PRIMARY KEY (profile_id, plugin_id, key)
	);
	CREATE TABLE rooms (
		profile_id TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
		PRIMARY KEY (profile_id, key)
	);
`;

export const RECORDS: Migration = { sql };
