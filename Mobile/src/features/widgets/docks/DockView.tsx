import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/Theme";
import { DockBar } from "./DockBar";
import { DockContent } from "./DockContent";
import type { DockState } from "./UseDock";

/** A dock with its bar towards the output. Collapsed, it mounts no widget. */
export function DockView({ state, size }: { state: DockState; size: number }): ReactNode {
	const styles = useStyles();
	const [sideHeight, setSideHeight] = useState(0);
	const onSide = state.dock === "side";
	const height = onSide ? sideHeight : size;
	return (
		<View style={[styles.dock, styles[state.dock]]} onLayout={onSide ? event => setSideHeight(event.nativeEvent.layout.height) : undefined}>
			<View style={[styles.window, onSide ? { width: size } : { height }]}>
				{size > 0 && height > 0 && <DockContent state={state} height={height} />}
			</View>
			<DockBar state={state} size={size} />
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	dock: { zIndex: 1, backgroundColor: colours.page },
	window: { overflow: "hidden" },
	top: { flexDirection: "column" },
	side: { flexDirection: "row-reverse" },
	bottom: { flexDirection: "column-reverse" }
}));
