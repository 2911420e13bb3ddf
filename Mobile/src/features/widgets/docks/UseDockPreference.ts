import { isJsonObject } from "@mud-client/protocol/types/Json";
import type { EdgeDock } from "@mud-client/scripting/types/Widget";
import { useState } from "react";
import { useClient } from "@/hooks/UseClient";
import type { DockPreference } from "./DockLayout";

/** How the player left a dock, remembered across sessions and restarts. */
export function useDockPreference(dock: EdgeDock): [DockPreference, (preference: DockPreference) => void] {
	const { preferences } = useClient().library;
	const key = `dock.${dock}`;
	const [preference, setPreference] = useState<DockPreference>(() => {
		const saved = preferences.get(key);
		return isJsonObject(saved) ? { collapsed: saved.collapsed === true, extra: Number(saved.extra) || 0 } : { collapsed: false, extra: 0 };
	});

	function save(changed: DockPreference): void {
		setPreference(changed);
		preferences.set(key, { ...changed });
	}

	return [preference, save];
}
