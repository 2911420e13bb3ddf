import type { PlacedWidget } from "@mud-client/engine/client";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DARK_COLOURS } from "@/theme/Colours";
import { ThemeProvider } from "@/theme/Theme";
import { RADIUS } from "@/theme/Tokens";
import { CAPTION_HEIGHT } from "./docks/DockLayout";
import { RestrictedBanner } from "./html/RestrictedBanner";
import { WidgetPanel } from "./WidgetPanel";

/** A widget outside the docks, as a dark card of the height that its plugin asked for. */
export function WidgetView({ placed }: { placed: PlacedWidget }): ReactNode {
	return (
		<ThemeProvider dark>
			<View style={[styles.card, placed.widget.dock === "overlay" && { width: placed.widget.width, maxWidth: "100%" }]}>
				{placed.widget.kind === "html" && <RestrictedBanner />}
				<View style={{ height: CAPTION_HEIGHT + placed.widget.height }}><WidgetPanel placed={placed} captioned /></View>
			</View>
		</ThemeProvider>
	);
}

const styles = StyleSheet.create({
	card: { overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.row, borderColor: DARK_COLOURS.line, backgroundColor: DARK_COLOURS.page }
});
