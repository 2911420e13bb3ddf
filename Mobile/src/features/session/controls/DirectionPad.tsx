import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { memo, type ReactNode, useId } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useLive, usePacedLive } from "@/hooks/UseLive";
import { TOUCH_TARGET } from "@/theme/Tokens";
import { Key, KEYS_MARGIN } from "./Key";

/** The pad's layout under the game. It is two keys high, with tall west and east keys. Each inner list is a column. */
const LOW = [["look"], ["west"], ["northwest", "southwest"], ["north", "south"], ["northeast", "southeast"], ["east"], ["up", "down"]] as const;

/** The pad's layout beside the game. Each inner list is a row. */
const UPRIGHT = [["northwest", "north", "northeast"], ["west", "look", "east"], ["southwest", "south", "southeast"], ["up", "down"]] as const;

interface Props {
	session: Session;
	upright: boolean;
	onCommand: (command: string) => void;
}

export const DirectionPad = memo(function DirectionPad({ session, upright, onCommand }: Props): ReactNode {
	const exits = usePacedLive(session.exits);
	const isConnected = useLive(session.status).state === "connected";
	const exitWordsId = useId();
	return (
		<View role="group" aria-label={t("controls:pad.label")} style={upright ? styles.upright : styles.low}>
			<Text id={exitWordsId} style={styles.unseen}>{t("controls:pad.exit")}</Text>
			{(upright ? UPRIGHT : LOW).map(commands => (
				<View key={commands[0]} style={upright ? styles.row : styles.fill}>
					{commands.map(command => {
						const isExit = isConnected && exits.includes(command);
						return (
							<Key
								key={command}
								label={t(`controls:pad.keys.${command}`)}
								{...command === "look" ? { face: null, icon: "look" } : { face: t(`controls:pad.faces.${command}`) }}
								look={isExit ? "lit" : command === "look" || exits.length === 0 ? "plain" : "quiet"}
								accessibilityHint={isExit ? t("controls:pad.exit") : undefined}
								aria-describedby={isExit ? exitWordsId : undefined}
								disabled={!isConnected}
								onPress={() => onCommand(command)}
								style={styles.fill}
							/>
						);
					})}
				</View>
			))}
		</View>
	);
});

const styles = StyleSheet.create({
	low: { flexDirection: "row", alignSelf: "center", justifyContent: "center", width: "100%", maxWidth: 520, height: 2 * TOUCH_TARGET, marginTop: 2, paddingHorizontal: KEYS_MARGIN },
	upright: { justifyContent: "flex-end", width: 3.5 * TOUCH_TARGET + 2 * KEYS_MARGIN, paddingHorizontal: KEYS_MARGIN },
	row: { flexDirection: "row", flexShrink: 1, height: 1.2 * TOUCH_TARGET, minHeight: TOUCH_TARGET },
	unseen: { display: "none" },
	fill: { flex: 1, minWidth: TOUCH_TARGET }
});
