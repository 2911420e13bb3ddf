import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { RouteProp } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { SessionPanel } from "@/components/SessionPanel";
import { useLive, usePacedLive } from "@/hooks/UseLive";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { PasswordPrompt } from "../session/PasswordPrompt";
import { StatusBanner } from "../session/StatusBanner";
import { CommandField } from "../session/typing/CommandField";
import { CompletionRow } from "../session/typing/CompletionRow";
import { useFieldFocus } from "../session/typing/UseFieldFocus";
import { ChatMessages } from "./ChatMessages";
import type { ChatRoutes } from "./Routes";

/** Shows the game's first reply to a command, such as "No one by that name here", which Chat would otherwise hide. */
function Answer({ session, fromId }: { session: Session; fromId: number }): ReactNode {
	const lines = usePacedLive(session.output);
	const start = fromId - (lines[0]?.id ?? 0);
	const answer = start < 0 ? undefined : lines.slice(start).find(line => line.origin !== "input" && !line.prompt && line.content.text().trim() !== "");
	return <AppText variant="caption" numberOfLines={2} aria-live="polite" style={styles.answer}>{answer?.content.text().trim() ?? " "}</AppText>;
}

function Conversation({ session }: { session: Session }): ReactNode {
	const prompt = useLive(session.passwordPrompt);
	const field = useFieldFocus(prompt !== null);
	const [sentAtId, setSentAtId] = useState<number | null>(null);
	return (
		<>
			<View aria-hidden={prompt !== null} style={styles.fill}>
				<StatusBanner session={session} />
				<View style={styles.fill}><ChatMessages session={session} /></View>
				<View style={styles.reply}>
					{sentAtId !== null && <Answer session={session} fromId={sentAtId} />}
					<CompletionRow session={session} field={field} />
					<CommandField session={session} field={field} onSent={() => setSentAtId((session.output.get().at(-1)?.id ?? -1) + 1)} />
				</View>
			</View>
			{prompt && <PasswordPrompt session={session} text={prompt.text} />}
		</>
	);
}

export function ChatScreen({ route }: { route: RouteProp<ChatRoutes, "Chat"> }): ReactNode {
	return <SessionPanel sessionId={route.params.sessionId} title={t("chat:title")}>{session => <Conversation session={session} />}</SessionPanel>;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	reply: { ...COLUMN, paddingVertical: SPACE.tight },
	answer: { paddingHorizontal: SPACE.card }
});
