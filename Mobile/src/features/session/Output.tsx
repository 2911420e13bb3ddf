import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { memo, type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { TextMetrics } from "@/components/gameText/UseTextMetrics";
import type { FollowListHandle } from "@/components/list/FollowList";
import { LineList } from "@/components/list/LineList";
import type { ListedLine } from "@/components/list/LineRows";
import { usePageKeys } from "@/hooks/UsePageKeys";
import { useTextSettings } from "@/hooks/UseTextSettings";
import { useOpenDialogs } from "@/stores/OpenDialogs";
import { viewOf } from "@/stores/SessionViews";
import { GAME_COLOURS } from "@/theme/Colours";
import { SPACE } from "@/theme/Tokens";
import { SearchBar } from "./search/SearchBar";
import { shareScrollback } from "./search/ShareScrollback";
import { useSearch } from "./search/UseSearch";

export interface OutputHandle {
	/** Goes back to the newest line. */
	follow(): void;
}

interface Props {
	session: Session;

	/** Memoise this function, because a new one re-renders every row. */
	onWordTap?: (word: string) => void;
	ref: Ref<OutputHandle>;
}

export const Output = memo(function Output({ session, onWordTap, ref }: Props): ReactNode {
	const view = viewOf(session);
	const list = useRef<FollowListHandle<ListedLine>>(null);
	const actions = useMemo(() => ({ onWordTap, onCommand: (command: string) => session.sendLink(command) }), [session, onWordTap]);
	const query = useStore(view.search);
	const search = useSearch(session, query ?? "", (lines, id, share) => list.current?.reveal(lines, id, share));
	useImperativeHandle(ref, () => ({ follow: () => list.current?.follow() }), []);

	usePageKeys(event => {
		if (event.key === "f" && (event.ctrlKey || event.metaKey) && query === null && useOpenDialogs.getState() === 0) {
			event.preventDefault();
			view.search.setState("");
		}
	});

	const [metrics, setMetrics] = useState<TextMetrics | null>(null);
	const [height, setHeight] = useState(0);
	const columns = metrics ? Math.floor(metrics.width / metrics.advance) : 0;
	const rows = metrics ? Math.floor(height / metrics.lineHeight) : 0;
	useEffect(() => {
		if (columns > 0 && rows > 0) {
			session.resize(columns, rows);
		}
	}, [session, columns, rows]);

	return (
		<View style={styles.output} onLayout={event => setHeight(event.nativeEvent.layout.height - 2 * SPACE.tight)}>
			{query !== null && <SearchBar query={query} search={search} onChange={view.search.setState} onShare={() => shareScrollback(session)} />}
			<View style={styles.lines}>
				<LineList
					{...useTextSettings()}
					ref={list}
					lines={session.output}
					label={t("session:output")}
					liveEndLabel={t("reading:liveEnd")}
					place={view.place}
					actions={actions}
					marks={search.marks}
					onMetrics={setMetrics}
				/>
			</View>
		</View>
	);
});

const styles = StyleSheet.create({
	output: { flex: 1, overflow: "hidden", backgroundColor: GAME_COLOURS.background },
	lines: { flex: 1, paddingVertical: SPACE.tight, paddingLeft: SPACE.small, paddingRight: SPACE.tight }
});
