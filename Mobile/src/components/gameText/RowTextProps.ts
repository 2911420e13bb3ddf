import type { LaidLine } from "@mud-client/engine/layout";
import type { ReactNode } from "react";
import type { StyleProp, TextStyle } from "react-native";
import type { TextActions } from "./TextActions";

export interface RowTextProps {
	/** The game's own lines, which are what copying gives. */
	lines: readonly LaidLine[];
	actions: TextActions;

	/** Keeps the row on one line, at exactly the given font size. */
	fixed?: boolean;
	style: StyleProp<TextStyle>;
	children: ReactNode;
}
