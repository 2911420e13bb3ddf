import type { Session } from "@mud-client/engine/session/Session";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { useLive } from "@/hooks/UseLive";
import { shareArea } from "./docks/DockLayout";
import { DockView } from "./docks/DockView";
import { useDock } from "./docks/UseDock";
import { RestrictedBanner } from "./html/RestrictedBanner";
import { Overlays } from "./overlays/Overlays";

/** Surrounds a session's output with its plugins' widgets. The output keeps its place in the tree as docks come and go. */
export function WidgetDocks({ session, children }: { session: Session; children: ReactNode }): ReactNode {
	const widgets = useLive(session.widgets);
	const cramped = useIsCramped();
	const [area, setArea] = useState({ width: 0, height: 0 });
	const top = useDock("top", widgets, area);
	const side = useDock("side", widgets, area);
	const bottom = useDock("bottom", widgets, area);
	const floating = widgets.filter(({ widget }) => widget.dock === "overlay");
	const sizes = shareArea(area, { top: top.wanted, side: side.wanted, bottom: bottom.wanted });
	return (
		<View style={styles.fill}>
			{!cramped && widgets.some(({ widget }) => widget.kind === "html") && <RestrictedBanner />}
			<View testID="docks" style={styles.fill} onLayout={event => setArea(event.nativeEvent.layout)}>
				{sizes.top !== null && <DockView state={top} size={sizes.top} />}
				<View style={styles.middle}>
					<View testID="dock-centre" style={styles.fill}>
						{children}
						{floating.length > 0 && <Overlays widgets={floating} />}
					</View>
					{sizes.side !== null && <DockView state={side} size={sizes.side} />}
				</View>
				{sizes.bottom !== null && <DockView state={bottom} size={sizes.bottom} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" },
	middle: { flex: 1, flexDirection: "row" }
});
