import { StyledText } from "../ansi/StyledText";
import type { ChatReport } from "../types/GameData";
import { firstLabel, type Fields } from "./Fields";

const CHANNEL_KEYS = ["chan", "channel"];
const SPEAKER_KEYS = ["player", "talker", "sender"];
const TEXT_KEYS = ["msg", "text"];
const UNNAMED_CHANNEL = "chat";

/** Reads a chat message. Returns undefined if it has no visible text. */
export function readChat(fields: Fields): ChatReport | undefined {
	const message = TEXT_KEYS.map(key => fields.get(key)).find(value => typeof value === "string" || typeof value === "number");
	const lines = StyledText.parse(String(message ?? "")).filter(line => line.text().trim() !== "");
	if (lines.length === 0) {
		return undefined;
	}
	return {
		channel: firstLabel(fields, CHANNEL_KEYS) || UNNAMED_CHANNEL,
		from: firstLabel(fields, SPEAKER_KEYS) || null,
		text: lines.map(line => line.text()).join("\n"),
		ansi: lines.map(line => line.ansi()).join("\n")
	};
}
