import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Panel } from "@/components/Panel";
import { useDeviceSwitch } from "@/hooks/UseDeviceSwitch";
import { useWindowShape } from "@/hooks/UseWindowShape";
import { themedStyles } from "@/theme/Theme";
import { ChatMessages } from "../chat/ChatMessages";
import { SessionMap } from "../map/MapScreen";

const BESIDE_FROM = 900;

interface PanelState {
	/** Whether the panel is open. Undefined in a narrow window, where it opens as a separate screen. */
	readonly isOpen: boolean | undefined;
	toggle(): void;
}

export type Panels = Readonly<Record<"Map" | "Chat", PanelState>>;

function usePanel(name: keyof Panels, session: Session, fitsBeside: boolean): PanelState {
	const navigation = useNavigation();
	const [isOpen, setOpen] = useDeviceSwitch(`beside${name}`, false);
	return fitsBeside ? { isOpen, toggle: () => setOpen(!isOpen) } : { isOpen: undefined, toggle: () => navigation.navigate(name, { sessionId: session.id }) };
}

/** Map and Chat open beside the game in a wide window, and in its place in any other. */
export function usePanels(session: Session): Panels {
	const { left, right } = useSafeAreaInsets();
	const { short } = useWindowShape();
	const fitsBeside = useWindowDimensions().width - left - right >= BESIDE_FROM && !short;
	return { Map: usePanel("Map", session, fitsBeside), Chat: usePanel("Chat", session, fitsBeside) };
}

export function SidePanels({ session, panels: { Map: map, Chat: chat } }: { session: Session; panels: Panels }): ReactNode {
	const styles = useStyles();
	return (map.isOpen === true || chat.isOpen === true) && (
		<View style={styles.column}>
			{map.isOpen && <SessionMap session={session} besideGame onBack={map.toggle} />}
			{map.isOpen && chat.isOpen && <View style={styles.line} />}
			{chat.isOpen && <Panel title={t("chat:title")} onBack={chat.toggle}><ChatMessages session={session} /></Panel>}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	column: { width: "40%", borderLeftWidth: 1, borderLeftColor: colours.line },
	line: { height: 1, backgroundColor: colours.line }
}));
