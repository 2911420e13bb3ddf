import { RECORDS } from "./001-records";
import { SET_ASIDE } from "./002-set-aside";
import { EXAMPLE_ORIGIN } from "./003-example-origin";
import { TLS } from "./005-tls";
import { BUTTONS } from "./006-buttons";
import type { Migration } from "./Migration";

/** In order. The version of a database or an exported file counts those it has had, so a released one is never changed or removed. */
export const MIGRATIONS: readonly Migration[] = [
	RECORDS,
	SET_ASIDE,
	EXAMPLE_ORIGIN,
	TLS,
	BUTTONS
];
