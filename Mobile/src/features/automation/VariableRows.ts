import type { Session } from "@mud-client/engine/client";
import type { SavedMap } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";

export type VariableRow = { readonly key: string } & (
	{ readonly heading: string } | { readonly name: string; readonly value: Json; readonly saved: boolean }
);

function section(id: string, heading: string, variables: Iterable<readonly [string, Json]>, saved: boolean): VariableRow[] {
	const rows = [...variables].sort(([a], [b]) => a < b ? -1 : 1).map(([name, value]) => ({ key: `${id} ${name}`, name, value, saved }));
	return rows.length === 0 ? [] : [{ key: id, heading }, ...rows];
}

/** A profile's saved variables, then the live values of each of its sessions, each group by name under a heading. */
export function variableRows(saved: SavedMap<Json>, sessions: readonly Session[]): VariableRow[] {
	return [
		...section("saved", t("automation:variable.saved"), saved.entries(), true),
		...sessions.flatMap((session, index) => {
			const heading = sessions.length > 1 ? t("automation:variable.liveNumbered", { number: index + 1 }) : t("automation:variable.live");
			return section(session.id, heading, session.liveVariables.get(), false);
		})
	];
}
