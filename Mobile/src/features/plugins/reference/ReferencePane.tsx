import { t } from "@mud-client/locales";
import { API_REFERENCE, type ReferenceEntry } from "@mud-client/scripting/reference/ApiReference";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Input } from "@/components/Input";
import { Section } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/Theme";
import { COLUMN, RADIUS, SPACE } from "@/theme/Tokens";
import { Prose } from "../parts/Prose";
import { EntryName, ReferenceEntryView } from "./ReferenceEntryView";

interface Props {
	/** The name of the open entry, or null for the contents. */
	topic: string | null;
	onOpen: (topic: string | null) => void;
	onInsert: (example: string) => void;
}

function mentions({ name, signatures, summary, paragraphs, tables }: ReferenceEntry, search: string): boolean {
	return [name, ...signatures, summary, ...paragraphs, ...tables.flatMap(table => table.rows.flat())].join("\n").toLowerCase().includes(search.trim().toLowerCase());
}

/** The plugin manual. */
export function ReferencePane({ topic, onOpen, onInsert }: Props): ReactNode {
	const styles = useStyles();
	const [search, setSearch] = useState("");
	const open = API_REFERENCE.flatMap(section => section.entries).find(entry => entry.name === topic);
	if (open) {
		return (
			<ScrollView key={topic} contentContainerStyle={[styles.column, styles.entry]}>
				<Button kind="plain" icon="left" label={t("editor:reference.contents")} onPress={() => onOpen(null)} style={styles.back} />
				<ReferenceEntryView entry={open} onInsert={onInsert} />
			</ScrollView>
		);
	}
	const sections = API_REFERENCE
		.map(({ title, entries }) => ({ title, entries: entries.filter(entry => mentions(entry, search)) }))
		.filter(({ entries }) => entries.length > 0);
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
			<Input label={t("editor:reference.search")} placeholder={t("editor:reference.search")} returnKeyType="search" value={search} onChangeText={setSearch} />
			{sections.length === 0 && <AppText variant="secondary">{t("editor:reference.nothing")}</AppText>}
			{sections.map(({ title, entries }) => (
				<Section key={title} title={title}>
					{entries.map(entry => (
						<Touchable key={entry.name} label={entry.name} accessibilityHint={entry.summary} onPress={() => onOpen(entry.name)} style={styles.row}>
							<View style={styles.texts}>
								<EntryName entry={entry} />
								<Prose variant="secondary" numberOfLines={2}>{entry.summary}</Prose>
							</View>
							<Icon name="right" />
						</Touchable>
					))}
				</Section>
			))}
		</ScrollView>
	);
}

const useStyles = themedStyles(colours => ({
	column: { ...COLUMN, padding: SPACE.row, gap: SPACE.row },
	entry: { paddingTop: SPACE.tight, gap: SPACE.card },
	back: { alignSelf: "flex-start", paddingHorizontal: 0, gap: 0 },
	row: { flexDirection: "row", alignItems: "center", padding: SPACE.card, backgroundColor: colours.row, borderWidth: 1, borderColor: colours.line, borderRadius: RADIUS.row },
	texts: { flex: 1 }
}));
