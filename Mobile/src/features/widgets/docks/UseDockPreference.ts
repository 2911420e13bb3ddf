import { isJsonObject } from "@mud-client/protocol/types/Json";
import type { EdgeDock } from "@mud-client/scripting/types/Widget";
import { useState } from "react";
import { useClient } from "@/hooks/UseClient";
import { type DockPreference, UNTOUCHED } from "./DockLayout";

/** How the player left a dock, remembered across sessions and restarts. */
export function useDockPreference(dock: EdgeDock): [DockPreference, (preference: DockPreference) => void] {
	const { preferences } = useClient().library;
	const key = `dock.${dock}`;
	const [preference, setPreference] = useState<DockPreference>(() => {
		const saved = preferences.get(key);
		if (!isJsonObject(saved)) {
			return UNTOUCHED;
		}
		return { collapsed: saved.collapsed === true, extra: Math.max(0, Number(saved.extra) || 0), limit: Number(saved.limit) || null };
	});

	function save(changed: DockPreference): void {
		setPreference(changed);
		preferences.set(key, { ...changed });
	}

	return [preference, save];
}
