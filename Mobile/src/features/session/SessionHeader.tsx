import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { useClient } from "@/hooks/UseClient";
import { useIsCramped } from "@/hooks/UseIsCramped";
import { confirm } from "@/stores/Prompts";
import { selectSession, viewOf } from "@/stores/SessionViews";
import { TOUCH_TARGET } from "@/theme/Tokens";
import { MoreSessions } from "./MoreSessions";
import { SessionDropdown } from "./SessionDropdown";
import { SessionTab } from "./SessionTab";
import { splitTabs, TAB_WIDTH } from "./TabLayout";

interface Props {
	sessions: readonly Session[];
	selected: Session;

	/** The rest of the screen, which the dropdown opens over. */
	children: ReactNode;
}

export function SessionHeader({ sessions, selected, children }: Props): ReactNode {
	const client = useClient();
	const navigation = useNavigation();
	const [dropdownOpen, setDropdownOpen] = useState(false);
	const cramped = useIsCramped();
	const { left, right } = useSafeAreaInsets();
	const { shown, hidden } = splitTabs(sessions, selected, useWindowDimensions().width - left - right - 3 * TOUCH_TARGET);

	function select(session: Session): void {
		setDropdownOpen(false);
		selectSession(session);
	}

	async function close(): Promise<void> {
		const { name, state } = selected.status.get();
		const question = { title: t("session:close.title", { name }), message: t("session:close.message"), confirmLabel: t("app:close"), destructive: true };
		if (state === "connected" && !await confirm(question)) {
			return;
		}
		const index = sessions.indexOf(selected);
		const neighbour = sessions[index + 1] ?? sessions[index - 1];
		if (neighbour) {
			select(neighbour);
		}
		else {
			navigation.navigate("Servers");
		}
		client.closeSession(selected);
	}

	return (
		<>
			<View style={[styles.header, cramped && styles.away]}>
				<IconButton icon="back" label={t("app:back")} onPress={() => navigation.navigate("Servers")} />
				<View role="tablist" style={styles.tabs}>
					{shown.map(session => (
						<SessionTab key={session.id} session={session} selected={session === selected} onPress={() => select(session)} style={styles.tab} />
					))}
				</View>
				{hidden.length > 0 && <MoreSessions hidden={hidden} isOpen={dropdownOpen} onPress={() => setDropdownOpen(!dropdownOpen)} />}
				<IconButton icon="search" colour="muted" label={t("reading:search.open")} onPress={() => viewOf(selected).search.setState(query => query === null ? "" : null)} />
				{/* The key gives each session its own button, so that a double tap closes only one session. */}
				<IconButton key={selected.id} icon="close" colour="muted" label={t("session:close.label")} onPress={() => void close()} />
			</View>
			<View style={styles.body}>
				{dropdownOpen && hidden.length > 0 && <SessionDropdown sessions={hidden} onSelect={select} onClose={() => setDropdownOpen(false)} />}
				{children}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
	away: { display: "none" },
	tabs: { flex: 1, flexDirection: "row" },
	tab: { flex: 1, maxWidth: TAB_WIDTH.max },
	body: { flex: 1 }
});
