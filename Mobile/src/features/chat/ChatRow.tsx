import type { ChatMessage } from "@mud-client/engine/types/Session";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { StyledLine } from "@/components/StyledLine";
import { COLUMN, SPACE } from "@/theme/Tokens";

const TIME = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

/** A message can be a megabyte long, and one row is drawn whole. */
const MAX_CHARACTERS = 8000;
const MAX_LINES = 50;

function linesOf(ansi: string): StyledText[] {
	const start = ansi.slice(0, MAX_CHARACTERS).split("\n", MAX_LINES).join("\n");
	return [...StyledText.parse(start), ...start.length < ansi.length ? [StyledText.plain(t("chat:shortened"))] : []];
}

export const ChatRow = memo(function ChatRow({ message, fontSize }: { message: ChatMessage; fontSize: number }): ReactNode {
	return (
		<View style={styles.row}>
			<View style={styles.header}>
				<AppText variant="caption" colour="accent" numberOfLines={1} style={styles.channel}>{message.channel}</AppText>
				<AppText variant="caption" colour="text" numberOfLines={1} style={styles.speaker}>{message.from}</AppText>
				<AppText variant="caption">{TIME.format(message.ts)}</AppText>
			</View>
			{linesOf(message.ansi).map((line, index) => <StyledLine key={index} content={line} fontSize={fontSize} />)}
		</View>
	);
});

const styles = StyleSheet.create({
	row: { ...COLUMN, gap: 2, paddingHorizontal: SPACE.page, paddingVertical: SPACE.small },
	header: { flexDirection: "row", gap: SPACE.small },
	channel: { maxWidth: "40%", fontWeight: "600" },
	speaker: { flex: 1 }
});
