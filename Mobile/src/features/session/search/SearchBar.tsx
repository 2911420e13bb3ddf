import { MAX_MATCHES } from "@mud-client/engine/layout";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Input } from "@/components/Input";
import { useBackButton } from "@/hooks/UseBackButton";
import { themedStyles } from "@/theme/Theme";
import { SPACE } from "@/theme/Tokens";
import type { Found, Search } from "./UseSearch";

interface Props {
	query: string;
	search: Search;

	/** Null closes the bar. */
	onChange: (query: string | null) => void;
	onShare: () => void;
}

const MAX_QUERY_LENGTH = 200;
const COUNT_WIDTH = 64;

function countOf({ matches: { length }, current }: Found): string {
	return length === 0 ? t("reading:search.none") : t(length < MAX_MATCHES ? "reading:search.count" : "reading:search.countOfMany", { current: current + 1, total: length });
}

/** The search bar. While it is empty, the button that shares the scrollback takes the place of the arrows. */
export function SearchBar({ query, search: { found, step }, onChange, onShare }: Props): ReactNode {
	const styles = useStyles();
	const onClose = (): void => onChange(null);
	useBackButton(onClose);
	const stuck = !found?.matches.length;
	return (
		<View style={styles.bar}>
			<View style={styles.field}>
				<Input
					autoFocus
					staysFocused
					label={t("reading:search.field")}
					placeholder={t("reading:search.field")}
					returnKeyType="search"
					maxLength={MAX_QUERY_LENGTH}
					value={query}
					onChangeText={onChange}
					onSubmitEditing={() => step(1)}
					onKeyPress={event => event.nativeEvent.key === "Escape" && onClose()}
					style={found && styles.counted}
				/>
				{found && <AppText role="status" variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} style={styles.count}>{countOf(found)}</AppText>}
			</View>
			{query === ""
				? <IconButton icon="export" label={t("reading:share")} onPress={onShare} />
				: (
						<>
							<IconButton icon="collapse" label={t("reading:search.older")} disabled={stuck} onPress={() => step(1)} />
							<IconButton icon="expand" label={t("reading:search.newer")} disabled={stuck} onPress={() => step(-1)} />
						</>
					)}
			<IconButton icon="check" label={t("reading:search.close")} onPress={onClose} />
		</View>
	);
}

const useStyles = themedStyles(colours => ({
	bar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACE.small, paddingVertical: SPACE.tight, backgroundColor: colours.card },
	field: { flex: 1, justifyContent: "center", marginRight: SPACE.tight },
	counted: { paddingRight: COUNT_WIDTH + SPACE.small },
	count: { position: "absolute", right: SPACE.item, pointerEvents: "none" }
}));
