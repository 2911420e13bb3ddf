import type { LayoutMode } from "@mud-client/engine/layout";
import { useClient } from "./UseClient";
import { useLive } from "./UseLive";

/** How the player wants game text shown. */
export function useTextSettings(): { fontSize: number; mode: LayoutMode } {
	const { fontSize, fitText } = useLive(useClient().library.settings);
	return { fontSize, mode: fitText ? "auto" : "wraps" };
}
