import { t } from "@mud-client/locales";
import { memo, type ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { change, indent } from "../code/EditorState";
import { typeSymbol } from "../code/Typing";
import { Key, KeyStrip } from "../parts/Keys";
import type { EditorStore } from "./EditorStore";

/** Most used first, since a phone shows only the first few without scrolling. */
const SYMBOLS = ["(", ")", '"', "=", "{", "}", ",", ".", ":", "..", "[", "]", "'", "_", "$", "%", "#", "~=", "<", ">", "+", "-", "*", "/", "^", "\\", "--"];

/** A row of the symbols that are hard to reach on a phone's keyboard. */
export const SymbolKeys = memo(function SymbolKeys({ store }: { store: EditorStore }): ReactNode {
	const type = (symbol: string): void => store.setState(state => change(state, typeSymbol(state.document, state.selection, symbol)));
	return (
		<KeyStrip label={t("editor:symbols")}>
			<IconButton icon="indent" colour="text" label={t("editor:indent")} tabIndex={-1} onPress={() => store.setState(state => indent(state, "in"))} />
			{SYMBOLS.map(symbol => <Key key={symbol} text={symbol} onPress={() => type(symbol)} />)}
			<IconButton icon="outdent" colour="text" label={t("editor:outdent")} tabIndex={-1} onPress={() => store.setState(state => indent(state, "out"))} />
		</KeyStrip>
	);
});
