import { t } from "@mud-client/locales";
import type { ReferenceEntry, ReferenceTable } from "@mud-client/scripting/reference/ApiReference";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { themedStyles } from "@/theme/Theme";
import { FONTS, SPACE } from "@/theme/Tokens";
import { CodeBlock } from "../parts/CodeBlock";
import { Prose } from "../parts/Prose";

/** A call's name is code, and a topic's is not. */
export function EntryName({ entry }: { entry: ReferenceEntry }): ReactNode {
	const styles = useStyles();
	return <AppText variant="strong" style={entry.signatures.length > 0 && styles.call}>{entry.name}</AppText>;
}

function Table({ table: { headings, rows } }: { table: ReferenceTable }): ReactNode {
	const styles = useStyles();
	return (
		<View>
			{[headings, ...rows].map((cells, row) => (
				<View key={row} style={styles.row}>
					{cells.map((cell, column) => (
						<Prose key={column} variant={row === 0 ? "label" : "secondary"} colour="text" style={column === 0 ? styles.term : styles.meaning}>{cell}</Prose>
					))}
				</View>
			))}
		</View>
	);
}

export function ReferenceEntryView({ entry, onInsert }: { entry: ReferenceEntry; onInsert: (example: string) => void }): ReactNode {
	const { signatures, summary, paragraphs, tables, example } = entry;
	return (
		<>
			<View role="heading" aria-level={2}><EntryName entry={entry} /></View>
			{signatures.length > 0 && <CodeBlock source={signatures.join("\n")} />}
			<Prose selectable>{summary}</Prose>
			{paragraphs.map(paragraph => <Prose key={paragraph} variant="secondary" colour="text" selectable>{paragraph}</Prose>)}
			{tables.map((table, index) => <Table key={index} table={table} />)}
			{example !== null && (
				<>
					<CodeBlock source={example} />
					<Button kind="secondary" icon="add" label={t("editor:reference.insert")} onPress={() => onInsert(example)} />
				</>
			)}
		</>
	);
}

const useStyles = themedStyles(colours => ({
	call: { fontFamily: FONTS.monoBold, fontWeight: "normal" },
	row: { flexDirection: "row", gap: SPACE.card, paddingVertical: SPACE.small, borderBottomWidth: 1, borderBottomColor: colours.line },
	term: { flex: 2 },
	meaning: { flex: 3 }
}));
