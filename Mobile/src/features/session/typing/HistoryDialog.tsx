import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { AppText } from "@/components/AppText";
import { Dialog } from "@/components/overlay/Dialog";
import { Touchable } from "@/components/Touchable";
import { useLive } from "@/hooks/UseLive";
import { themedStyles } from "@/theme/Theme";
import { SPACE } from "@/theme/Tokens";

interface Props {
	session: Session;
	onPick: (command: string) => void;
	onClose: () => void;
}

/** Past commands, newest first and each once. */
export function HistoryDialog({ session, onPick, onClose }: Props): ReactNode {
	const styles = useStyles();
	const commands = [...new Set([...useLive(session.history)].reverse())];
	return (
		<Dialog title={t("session:toolbar.history")} scroll={false} onClose={onClose}>
			<FlatList
				data={commands}
				keyExtractor={command => command}
				keyboardShouldPersistTaps="handled"
				style={styles.list}
				ListEmptyComponent={<AppText colour="muted">{t("session:noHistory")}</AppText>}
				renderItem={({ item }) => (
					<Touchable label={item} onPress={() => onPick(item)} style={styles.command}>
						<AppText variant="code" numberOfLines={2}>{item}</AppText>
					</Touchable>
				)}
			/>
		</Dialog>
	);
}

const useStyles = themedStyles(colours => ({
	list: { flexGrow: 0, maxHeight: 400 },
	command: { justifyContent: "center", paddingVertical: SPACE.tight, borderBottomWidth: 1, borderBottomColor: colours.line }
}));
