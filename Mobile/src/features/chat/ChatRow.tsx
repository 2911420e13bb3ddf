import type { ChatMessage } from "@mud-client/engine/client";
import type { LayoutMode } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { BlockView } from "@/components/gameText/BlockView";
import type { TextMetrics } from "@/components/gameText/UseTextMetrics";
import { lineRowsOf } from "@/components/list/LineRows";
import { COLUMN, SPACE, TYPE } from "@/theme/Tokens";
import { labelOf } from "./Labels";

const TIME = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

/** Long messages are cut, because one can be a megabyte and a row is always drawn whole. */
const MAX_CHARACTERS = 8000;
const MAX_LINES = 50;

export const LEAST_CHAT_ROW_HEIGHT = TYPE.caption.lineHeight + 3 * SPACE.small;

/** The room for a message's text, in a list of this width. */
export const chatTextWidth = (listWidth: number): number => Math.min(listWidth, COLUMN.maxWidth) - 2 * SPACE.page;

function linesOf(ansi: string): StyledText[] {
	const start = ansi.slice(0, MAX_CHARACTERS).split("\n", MAX_LINES).join("\n");
	return [...StyledText.parse(start), ...start.length < ansi.length ? [StyledText.plain(t("chat:shortened"))] : []];
}

export const ChatRow = memo(function ChatRow({ message, metrics, mode }: { message: ChatMessage; metrics: TextMetrics; mode: LayoutMode }): ReactNode {
	const lines = linesOf(message.ansi).map((content, id) => ({ id, content, origin: "server" as const }));
	return (
		<View style={styles.row}>
			<View style={styles.header}>
				<AppText variant="caption" colour="accent" numberOfLines={1} style={styles.channel}>{labelOf(message.channel)}</AppText>
				<AppText variant="caption" colour="text" numberOfLines={1} style={styles.speaker}>{labelOf(message.from ?? "")}</AppText>
				<AppText variant="caption">{TIME.format(message.ts)}</AppText>
			</View>
			<View>{lineRowsOf(lines, { from: 0, to: lines.length }, mode, []).map(row => <BlockView key={row.key} row={row} metrics={metrics} />)}</View>
		</View>
	);
});

const styles = StyleSheet.create({
	row: { ...COLUMN, gap: 2, paddingHorizontal: SPACE.page, paddingVertical: SPACE.small },
	header: { flexDirection: "row", gap: SPACE.small },
	channel: { maxWidth: "40%", fontWeight: "600" },
	speaker: { flex: 1 }
});
