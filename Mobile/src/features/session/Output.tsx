import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { type ReactNode, type Ref, useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { FollowListHandle } from "@/components/list/FollowList";
import { LineList } from "@/components/list/LineList";
import { gameTextStyle } from "@/components/StyledLine";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { viewOf } from "@/stores/SessionViews";
import { GAME_COLOURS } from "@/theme/Colours";
import { SPACE } from "@/theme/Tokens";

/** Measured rather than worked out, because the system's text size and its rounding of glyphs both count. */
const RULER = "\u00a0".repeat(50);

export function Output({ session, ref }: { session: Session; ref: Ref<FollowListHandle> }): ReactNode {
	const { fontSize } = useLive(useClient().library.settings);
	const lines = useLive(session.output);
	const [ruler, setRuler] = useState({ width: 0, height: 0 });
	const [width, setWidth] = useState(0);
	const [height, setHeight] = useState(0);

	const columns = Math.floor(width * RULER.length / ruler.width);
	const rows = Math.floor(height / ruler.height);
	useEffect(() => {
		if (columns > 0 && rows > 0 && Number.isFinite(columns * rows)) {
			session.resize(columns, rows);
		}
	}, [session, columns, rows]);

	return (
		<View style={styles.output} onLayout={event => setHeight(event.nativeEvent.layout.height - 2 * SPACE.tight)}>
			<View aria-hidden style={styles.rulerTrack}>
				<Text style={gameTextStyle(fontSize)} onLayout={event => setRuler(event.nativeEvent.layout)}>{RULER}</Text>
			</View>
			<LineList ref={ref} label={t("session:output")} lines={lines} fontSize={fontSize} place={viewOf(session).place} onRowWidth={setWidth} />
		</View>
	);
}

const styles = StyleSheet.create({
	output: { flex: 1, overflow: "hidden", padding: SPACE.tight, paddingLeft: SPACE.small, backgroundColor: GAME_COLOURS.background },
	rulerTrack: { position: "absolute", width: 4000, alignItems: "flex-start", opacity: 0, pointerEvents: "none" }
});
