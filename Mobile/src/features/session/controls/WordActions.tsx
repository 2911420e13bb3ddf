import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { useEscapeKey } from "@/hooks/UsePageKeys";
import { Key, KEYS_MARGIN } from "./Key";

const VERBS = ["look", "get", "kill"] as const;

interface Props {
	word: string;
	onInsert: () => void;
	onCommand: (command: string) => void;
	onClose: () => void;
}

/** The actions for a tapped word. They are a row and not a dialog, so that the game stays visible and usable. */
export function WordActions({ word, onInsert, onCommand, onClose }: Props): ReactNode {
	useEscapeKey(onClose);
	return (
		<View role="group" aria-label={t("controls:word.label", { word })} style={styles.row}>
			<Key look="lit" icon="edit" label={t("controls:word.insert", { word })} face={word} onPress={onInsert} style={styles.word} />
			{VERBS.map(verb => (
				<Key
					key={verb}
					label={t(`controls:word.actions.${verb}`, { word })}
					face={t(`controls:word.faces.${verb}`)}
					onPress={() => onCommand(`${verb} ${word.toLowerCase()}`)}
					style={styles.verb}
				/>
			))}
			<IconButton icon="close" colour="muted" label={t("app:dismiss")} onPress={onClose} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", maxWidth: 480, paddingTop: 2, paddingLeft: KEYS_MARGIN },
	word: { flexGrow: 1, flexShrink: 1 },
	verb: { flexGrow: 1 }
});
