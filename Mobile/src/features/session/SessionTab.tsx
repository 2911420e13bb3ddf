import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, useId } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { themedStyles, useTheme } from "@/theme/Theme";
import { RADIUS, SPACE } from "@/theme/Tokens";
import { STATE_COLOURS } from "./SessionStates";

interface Props {
	session: Session;
	selected?: boolean;
	onPress: () => void;
	style?: StyleProp<ViewStyle>;
}

/** A session's dot, its name and its state in words, in the header or in its dropdown. */
export function SessionTab({ session, selected = false, onPress, style }: Props): ReactNode {
	const styles = useStyles();
	const { colours } = useTheme();
	const { name, state, waitingForNetwork } = useLive(session.status);
	const asksPassword = useLive(session.passwordPrompt) !== null;
	const isUnread = useLive(session.alerts.unread);
	const twins = useLive(useClient().sessions).filter(other => other.profileId === session.profileId);
	const number = twins.indexOf(session) + 1;
	const captionId = useId();
	const stateWords = t(waitingForNetwork ? "app:noNetwork" : `session:states.${state}`);
	const caption = asksPassword && !selected ? t("session:needsPassword") : isUnread && state === "connected" ? t("alerts:unread") : stateWords;

	return (
		<Touchable
			role="tab"
			aria-selected={selected}
			label={number > 1 ? t("session:numbered", { name, number }) : name}
			accessibilityHint={caption}
			aria-describedby={captionId}
			onPress={onPress}
			style={[styles.tab, selected && styles.selected, style]}
		>
			<View role="img" aria-label={t("session:dot", { name, state })} style={[styles.dot, { backgroundColor: colours[STATE_COLOURS[state]] }]} />
			<View style={styles.texts}>
				<View style={styles.title}>
					<AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>{name}</AppText>
					{number > 1 && <AppText variant="label" colour="accent" maxFontSizeMultiplier={1.3}>{number}</AppText>}
					{isUnread && <View role="img" aria-label={t("alerts:unread")}><Icon name="alert" size={16} colour="warning" /></View>}
				</View>
				<AppText id={captionId} variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>{caption}</AppText>
			</View>
		</Touchable>
	);
}

const useStyles = themedStyles(colours => ({
	tab: { flexDirection: "row", alignItems: "center", gap: SPACE.small, paddingHorizontal: SPACE.small, borderRadius: RADIUS.row },
	selected: { backgroundColor: colours.accentSoft },
	dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
	texts: { flex: 1 },
	title: { flexDirection: "row", alignItems: "center", gap: SPACE.tight },
	name: { flexShrink: 1 }
}));
