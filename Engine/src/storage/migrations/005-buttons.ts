import type { Migration } from "./Migration";

export const BUTTONS: Migration = {
	sql: "CREATE TABLE buttons (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);"
};
