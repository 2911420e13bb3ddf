import type { Session } from "@mud-client/engine/session/Session";
import { t } from "@mud-client/locales";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
	return (
		<View role="group" aria-label={t("controls:pad.label")} style={upright ? styles.upright : styles.low}>
			{(upright ? UPRIGHT : LOW).map(commands => (
				<View key={commands[0]} style={upright ? styles.row : [styles.fill, (commands[0] === "look" || commands[0] === "up") && styles.worded]}>
					{commands.map(command => {
						const isExit = isConnected && exits.includes(command);
						return (
							<Key
								key={command}
								tight
								label={t(`controls:pad.keys.${command}`)}
								face={t(`controls:pad.faces.${command}`)}
								look={isExit ? "lit" : command === "look" || exits.length === 0 ? "plain" : "quiet"}
								accessibilityHint={isExit ? t("controls:pad.exit") : undefined}
								aria-description={isExit ? t("controls:pad.exit") : undefined}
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
	low: { flexDirection: "row", alignSelf: "center", justifyContent: "center", width: "100%", maxWidth: 520, height: 2 * TOUCH_TARGET, paddingHorizontal: KEYS_MARGIN },
	upright: { justifyContent: "flex-end", width: 3.5 * TOUCH_TARGET + 2 * KEYS_MARGIN, paddingHorizontal: KEYS_MARGIN },
	row: { flexDirection: "row", flexShrink: 1, height: 1.2 * TOUCH_TARGET, minHeight: TOUCH_TARGET },
	fill: { flex: 1, minWidth: TOUCH_TARGET },
	worded: { flexGrow: 1.2 }
});
