import type { Session } from "@mud-client/engine/client";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Scrim } from "@/components/overlay/Scrim";
import { useBackButton } from "@/hooks/UseBackButton";
import { useEscapeKey } from "@/hooks/UsePageKeys";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { SessionTab } from "./SessionTab";

interface Props {
	sessions: readonly Session[];
	onSelect: (session: Session) => void;
	onClose: () => void;
}

/** The tabs that don't fit in the header. It is not a modal, so that the header's own tabs can still be tapped. */
export function SessionDropdown({ sessions, onSelect, onClose }: Props): ReactNode {
	const styles = useStyles();
	useBackButton(onClose);
	useEscapeKey(onClose);
	return (
		<View style={styles.cover}>
			<Scrim onPress={onClose} />
			<ScrollView role="tablist" keyboardShouldPersistTaps="handled" style={styles.menu} contentContainerStyle={styles.tabs}>
				{sessions.map(session => <SessionTab key={session.id} session={session} onPress={() => onSelect(session)} />)}
			</ScrollView>
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	cover: { position: "absolute", inset: 0, zIndex: 1, alignItems: "flex-end", padding: SPACE.small, backgroundColor: colours.scrim },
	menu: { flexGrow: 0, width: 260, backgroundColor: colours.dialog, borderRadius: RADIUS.dialog, boxShadow: SHADOW.raised },
	tabs: { padding: SPACE.small, gap: SPACE.tight }
}));
