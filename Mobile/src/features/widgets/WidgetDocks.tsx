import type { Session } from "@mud-client/engine/client";
import type { EdgeDock } from "@mud-client/scripting/types/Widget";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { useLive } from "@/hooks/UseLive";
import { useToastAnchor } from "@/hooks/UseToastAnchor";
import { BAR_THICKNESS, type DockRequests, preferenceFor, sizeDocks } from "./docks/DockLayout";
import { DockView } from "./docks/DockView";
import { type DockState, useDock } from "./docks/UseDock";
import { RestrictedBanner } from "./html/RestrictedBanner";
import { Overlays } from "./overlays/Overlays";

/** Surrounds a session's output with its plugins' widgets. The output keeps its place in the tree as docks come and go. */
export function WidgetDocks({ session, children }: { session: Session; children: ReactNode }): ReactNode {
	const widgets = useLive(session.widgets);
	const cramped = useIsCramped();
	const anchorToasts = useToastAnchor();
	const [area, setArea] = useState({ width: 0, height: 0 });
	const states = { top: useDock("top", widgets, area), side: useDock("side", widgets, area), bottom: useDock("bottom", widgets, area) };
	const requestOf = (state: DockState): DockState | null => state.widgets.length > 0 && area.width > 0 ? state : null;
	const requests: DockRequests = { top: requestOf(states.top), side: requestOf(states.side), bottom: requestOf(states.bottom) };
	const sizes = sizeDocks(area, requests);
	const floating = widgets.filter(({ widget }) => widget.dock === "overlay");

	function dockAt(dock: EdgeDock): ReactNode {
		const size = sizes[dock];
		const state = states[dock];
		const opened = { ...state, preference: { ...state.preference, collapsed: false } };
		return size !== null && (
			<DockView
				state={state}
				place={{
					size,
					openSize: sizeDocks(area, { ...requests, [dock]: opened })[dock] ?? 0,
					coverSize: area.height - BAR_THICKNESS[dock],
					controlsAtLeft: sizes.side !== null,
					preferenceFor: to => preferenceFor(dock, to, area, requests)
				}}
			/>
		);
	}

	return (
		<View style={styles.fill}>
			{!cramped && widgets.some(({ widget }) => widget.kind === "html") && <RestrictedBanner />}
			<View testID="docks" style={styles.fill} onLayout={event => setArea(event.nativeEvent.layout)}>
				{dockAt("top")}
				<View style={styles.middle}>
					<View testID="dock-centre" style={styles.fill} {...anchorToasts}>
						{children}
						{floating.length > 0 && <Overlays widgets={floating} />}
					</View>
					{dockAt("side")}
				</View>
				{dockAt("bottom")}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	middle: { flex: 1, flexDirection: "row" }
});
