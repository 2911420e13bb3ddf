import { RECORDS } from "./001-records";
import { SET_ASIDE } from "./002-set-aside";
import { EXAMPLE_ORIGIN } from "./003-example-origin";
import { TLS } from "./004-tls";
import { BUTTONS } from "./005-buttons";
import type { Migration } from "./Migration";

/**
 * The migrations, in order.
 * The version of a database or an export is the number that it has had, so a released migration is never changed or removed.
 */
export const MIGRATIONS: readonly Migration[] = [
	RECORDS,
	SET_ASIDE,
	EXAMPLE_ORIGIN,
	TLS,
	BUTTONS
];
