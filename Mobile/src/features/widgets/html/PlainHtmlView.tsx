import { toPlainHtml } from "@mud-client/scripting/html/plain/PlainHtml";
import type { PlainLine } from "@mud-client/scripting/html/plain/PlainLines";
import type { Tap } from "@mud-client/scripting/types/Widget";
import { type ReactNode, useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SPACE } from "@/theme/Tokens";

/** A page can hold a thousand links, and each button costs a phone several views. Later links show as their text. */
const MAX_BUTTONS = 100;

/** Lines without buttons are joined, so that they cost one view. */
function toRows(lines: readonly PlainLine[]): (PlainLine | string)[] {
	const rows: (PlainLine | string)[] = [];
	let buttons = 0;
	for (const line of lines) {
		const parts = line.map(part => typeof part === "string" || ++buttons <= MAX_BUTTONS ? part : part.label);
		const text = parts.every(part => typeof part === "string") ? parts.join(" ") : null;
		if (text !== null && typeof rows.at(-1) === "string") {
			rows.push(`${rows.pop() as string}\n${text}`);
		}
		else {
			rows.push(text ?? joinTexts(parts));
		}
	}
	return rows;
}

function joinTexts(parts: PlainLine): PlainLine {
	const firstOfTail = parts.findLastIndex(part => typeof part !== "string") + 1;
	return firstOfTail === parts.length ? parts : [...parts.slice(0, firstOfTail), parts.slice(firstOfTail).join(" ")];
}

const PlainText = ({ text }: { text: string }): ReactNode => <AppText selectable variant="secondary" colour="text" style={styles.text}>{text}</AppText>;

export function PlainHtmlView({ html, onTap }: { html: string; onTap: (tap: Tap) => void }): ReactNode {
	const rows = useMemo(() => toRows(toPlainHtml(html)), [html]);
	return (
		<ScrollView nestedScrollEnabled keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
			{rows.map((row, rowIndex) => (
				<View key={rowIndex} style={styles.row}>
					{(typeof row === "string" ? [row] : row).map((part, index) => typeof part === "string"
						? <PlainText key={index} text={part} />
						: <Button key={index} takesEveryTap kind="secondary" label={part.label} onPress={() => onTap({ id: part.id, x: 0, y: 0 })} style={styles.action} />)}
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { padding: SPACE.small, gap: SPACE.tight },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.small, rowGap: SPACE.tight },
	text: { flexShrink: 1 },
	action: { maxWidth: "100%", paddingHorizontal: SPACE.small }
});
