import type { Migration } from "./Migration";

/** A place for rows that can't be read, and indexes that let a profile's rows be read in pages, oldest first. */
export const SET_ASIDE: Migration = {
	sql: `
		CREATE TABLE set_aside (source TEXT NOT NULL, profile_id TEXT, plugin_id TEXT, key, value);
		CREATE INDEX variables_in_order ON variables (profile_id);
		CREATE INDEX plugin_variables_in_order ON plugin_variables (profile_id, plugin_id);
		CREATE INDEX rooms_in_order ON rooms (profile_id);
	`
};
