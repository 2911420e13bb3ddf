import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { onNextFrame } from "@/utils/Frames";
import { OVERFLOW_WIDTH } from "./TabLayout";

const TROUBLES = {
	password: { icon: "lock", colour: "warning" },
	failed: { icon: "error", colour: "danger" },
	unread: { icon: "alert", colour: "warning" }
} as const;

type Trouble = keyof typeof TROUBLES | null;

/** What hidden sessions need from the player. A password prompt comes before an error, because the game won't wait long for it. */
function troubleOf(sessions: readonly Session[]): Trouble {
	const troubles = sessions.map(({ passwordPrompt, status, alerts }) =>
		({ password: passwordPrompt.get() !== null, failed: status.get().state === "error", unread: alerts.unread.get() }));
	return (["password", "failed", "unread"] as const).find(trouble => troubles.some(session => session[trouble])) ?? null;
}

function useTrouble(sessions: readonly Session[]): Trouble {
	const [trouble, setTrouble] = useState(() => troubleOf(sessions));
	useEffect(() => {
		let isWatching = true;
		const read = (): void => void (isWatching && setTrouble(troubleOf(sessions)));
		read();
		const stops = sessions.flatMap(({ status, passwordPrompt, alerts }) => [status, passwordPrompt, alerts.unread])
			.map(live => live.watch(() => onNextFrame(read)));
		return () => {
			isWatching = false;
			stops.forEach(stop => stop());
		};
	}, [sessions]);
	return trouble;
}

/** The +N button, which opens the sessions that don't fit in the header, and says when one of them needs the player. */
export function MoreSessions({ hidden, isOpen, onPress }: { hidden: readonly Session[]; isOpen: boolean; onPress: () => void }): ReactNode {
	const trouble = useTrouble(hidden);
	const markId = useId();
	const words = trouble ? t(`controls:hidden.${trouble}`) : undefined;
	const { icon, colour } = trouble ? TROUBLES[trouble] : { icon: isOpen ? "collapse" : "expand", colour: "accent" } as const;
	return (
		<Touchable
			label={t("session:more", { count: hidden.length })}
			accessibilityHint={words}
			aria-describedby={words && markId}
			aria-expanded={isOpen}
			onPress={onPress}
			style={styles.button}
		>
			<AppText variant="label" colour={colour} maxFontSizeMultiplier={1.3}>+{hidden.length}</AppText>
			<View id={markId} {...words && { "role": "img", "aria-label": words }}><Icon name={icon} size={20} colour={colour} /></View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { width: OVERFLOW_WIDTH, flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 2 }
});
