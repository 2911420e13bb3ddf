import type { PlacedWidget } from "@mud-client/engine/client";
import { isJsonObject, type Json } from "@mud-client/protocol/types/Json";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useClient } from "@/hooks/UseClient";
import { Overlay } from "./Overlay";
import { type OverlayPreference, placeOf, placeOverlays } from "./OverlayLayout";

const preferenceKey = (placed: PlacedWidget): string => `overlay.${placed.key}`;

function readPreference(saved: Json | undefined): OverlayPreference {
	const { folded, x, y } = isJsonObject(saved) ? saved : {} as Record<string, Json>;
	return { folded: folded === true, place: typeof x === "number" && typeof y === "number" ? { x, y } : null };
}

/** The floating widgets. They stay inside their parent, and the player's changes are remembered across sessions and restarts. */
export function Overlays({ widgets }: { widgets: readonly PlacedWidget[] }): ReactNode {
	const { preferences } = useClient().library;
	const [area, setArea] = useState({ width: 0, height: 0 });
	const [changed, setChanged] = useState<Readonly<Record<string, OverlayPreference>>>({});
	const preferenceOf = (placed: PlacedWidget): OverlayPreference => changed[placed.key] ?? readPreference(preferences.get(preferenceKey(placed)));
	const overlays = widgets.map(placed => ({ placed, widget: placed.widget, preference: preferenceOf(placed) }));
	const boxes = placeOverlays(overlays, area);

	function save(placed: PlacedWidget, preference: OverlayPreference): void {
		setChanged(others => ({ ...others, [placed.key]: preference }));
		preferences.set(preferenceKey(placed), { folded: preference.folded, ...preference.place });
	}

	return (
		<View testID="overlays" style={[StyleSheet.absoluteFill, styles.layer]} onLayout={event => setArea(event.nativeEvent.layout)}>
			{area.width > 0 && overlays.map(({ placed, preference }, index) => (
				<Overlay
					key={placed.key}
					placed={placed}
					box={boxes[index]!}
					folded={preference.folded}
					onMove={to => save(placed, { ...preference, place: placeOf({ ...boxes[index]!, ...to }, area) })}
					onFold={folded => save(placed, { ...preference, folded })}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { pointerEvents: "box-none" }
});
