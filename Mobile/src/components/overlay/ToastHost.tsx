import { t } from "@mud-client/locales";
import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "@/hooks/UseKeyboardHeight";
import { dismissToast, type Toast, useToasts } from "@/stores/Toasts";
import { useToastTop } from "@/stores/ToastTop";
import { themedStyles } from "@/theme/Theme";
import { RADIUS, SHADOW, SPACE } from "@/theme/Tokens";
import { onNextFrame } from "@/utils/Frames";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";

const SHOWN_MS = { plain: 4000, withAction: 10_000 };

/** Room for a header or the tab bar. */
const BAR_CLEARANCE = 68;

function ToastView({ toast: { id, message, tone, action } }: { toast: Toast }): ReactNode {
	const styles = useStyles();
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message);

		// Frames don't run in the background, so a toast's timer only starts once it can be seen.
		onNextFrame(() => setTimeout(() => dismissToast(id), action ? SHOWN_MS.withAction : SHOWN_MS.plain));
	}, [id, message, action]);
	return (
		<View role="alert" style={styles.toast}>
			<Icon name={tone === "danger" ? "error" : "info"} colour={tone === "danger" ? "danger" : "accent"} />
			<AppText variant="secondary" colour="text" numberOfLines={4} style={styles.message}>{message}</AppText>
			{action && (
				<Button
					kind="plain"
					label={action.label}
					onPress={() => {
						dismissToast(id);
						action.onPress();
					}}
				/>
			)}
			<IconButton icon="close" colour="muted" label={t("app:dismiss")} onPress={() => dismissToast(id)} />
		</View>
	);
}

/** Shows toasts at the less important edge: the top in a game, which is played at the bottom, and the bottom over a list. */
export function ToastHost({ edge }: { edge: "top" | "bottom" }): ReactNode {
	const styles = useStyles();
	const toasts = useToasts(state => state.toasts);
	const { top, bottom } = useSafeAreaInsets();
	const keyboardHeight = useKeyboardHeight();
	const wantedTop = useToastTop();
	const fromTop = wantedTop === null ? BAR_CLEARANCE + top : wantedTop + SPACE.tight;
	return (
		<View style={[styles.host, edge === "top" ? { top: fromTop } : { bottom: BAR_CLEARANCE + Math.max(bottom, keyboardHeight) }]}>
			{toasts.map(toast => <ToastView key={toast.id} toast={toast} />)}
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	host: { position: "absolute", left: SPACE.card, right: SPACE.card, alignItems: "center", gap: SPACE.small, pointerEvents: "box-none" },
	toast: {
		flexDirection: "row",
		alignItems: "center",
		width: "100%",
		maxWidth: 480,
		paddingLeft: SPACE.card,
		paddingVertical: SPACE.tight,
		backgroundColor: colours.dialog,
		borderWidth: 1,
		borderColor: colours.outline,
		borderRadius: RADIUS.dialog,
		boxShadow: SHADOW.raised
	},
	message: { flex: 1, paddingLeft: SPACE.item, paddingVertical: SPACE.tight }
}));
