import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { Input } from "../Input";

/** A shorter list is quicker to read than to search. */
const LONG_LIST = 10;

/** Returns the items whose words hold what was typed, in any letter case, and the field to show above a long list. */
export function useListSearch<Item>(items: readonly Item[], wordsOf: (item: Item) => string): [readonly Item[], ReactNode] {
	const [typed, setTyped] = useState("");
	const wanted = typed.trim().toLowerCase();
	const field = (items.length > LONG_LIST || typed !== "") && (
		<View style={styles.field}>
			<Input label={t("automation:search")} placeholder={t("automation:search")} value={typed} onChangeText={setTyped} />
		</View>
	);
	return [wanted === "" ? items : items.filter(item => wordsOf(item).toLowerCase().includes(wanted)), field];
}

const styles = StyleSheet.create({
	field: { ...COLUMN, paddingHorizontal: SPACE.page, paddingTop: SPACE.card }
});
