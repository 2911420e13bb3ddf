import type { ChatMessage, Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Choice } from "@/components/Choice";
import { EmptyState } from "@/components/EmptyState";
import { ExampleOffer } from "@/features/plugins/parts/ExampleOffer";
import { useLive } from "@/hooks/UseLive";
import { GAME_COLOURS } from "@/theme/Colours";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { ChatList } from "./ChatList";
import { labelOf } from "./Labels";

/** A server could name a new channel in every message, and the filter is not virtualised. */
const MAX_CHANNELS = 40;

/** The most recently used channels, sorted by name. The chosen channel stays even after its messages have been trimmed. */
function channelsOf(messages: readonly ChatMessage[], chosen: string | null): string[] {
	const channels = new Set(chosen === null ? [] : [chosen]);
	for (let index = messages.length - 1; index >= 0 && channels.size < MAX_CHANNELS; index--) {
		channels.add(messages[index]!.channel);
	}
	return [...channels].sort((a, b) => a.toLowerCase() < b.toLowerCase() ? -1 : 1);
}

export function ChatMessages({ session }: { session: Session }): ReactNode {
	const messages = useLive(session.chat);
	const [channel, setChannel] = useState<string | null>(null);
	const shown = useMemo(() => channel === null ? messages : messages.filter(message => message.channel === channel), [channel, messages]);

	if (messages.length === 0) {
		return <EmptyState icon="chat" title={t("chat:empty")} message={t("chat:about")}><ExampleOffer example="chat" profileId={session.profileId} /></EmptyState>;
	}
	const options = [{ value: null, label: t("chat:all") }, ...channelsOf(messages, channel).map(name => ({ value: name, label: labelOf(name) }))];
	return (
		<>
			<View style={styles.filter}><Choice oneRow label={t("chat:filter")} options={options} value={channel} onChange={setChannel} /></View>
			<View style={styles.messages}>
				{shown.length === 0
					? <EmptyState icon="chat" title={t("chat:emptyChannel")} />
					: <ChatList key={JSON.stringify(channel)} messages={shown} />}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	filter: { ...COLUMN, paddingHorizontal: SPACE.page, paddingVertical: SPACE.small },
	messages: { flex: 1, backgroundColor: GAME_COLOURS.background }
});
