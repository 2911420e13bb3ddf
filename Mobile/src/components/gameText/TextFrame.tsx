import type { Block } from "@mud-client/engine/layout";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ArtViewer } from "./ArtViewer";
import type { Marks } from "./Runs";
import { ActionsContext, MarksContext, type TextActions } from "./TextActions";
import { useFrameEvents } from "./UseFrameEvents";

export interface TextFrameProps {
	actions?: TextActions;
	marks?: Marks;
	children: ReactNode;
}

/** Fills its parent, and handles taps on the game text inside it. */
export function TextFrame({ actions, marks, children }: TextFrameProps): ReactNode {
	const [enlarged, setEnlarged] = useState<Block | null>(null);
	const frameActions = useMemo(() => ({ ...actions, onEnlarge: actions?.passesTouches ? undefined : setEnlarged }), [actions]);
	const events = useFrameEvents(frameActions);
	return (
		<MarksContext value={marks}>
			<View {...events} style={styles.fill}><ActionsContext value={frameActions}>{children}</ActionsContext></View>
			{enlarged && <ArtViewer block={enlarged} onClose={() => setEnlarged(null)} />}
		</MarksContext>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1, overflow: "hidden" }
});
