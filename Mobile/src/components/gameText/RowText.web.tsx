import type { ReactNode } from "react";
import { Text } from "react-native";
import type { RowTextProps } from "./RowTextProps";

/** One row of game text in a browser, where the frame around the rows handles clicks and copying for all of them. */
export function RowText({ style, children }: RowTextProps): ReactNode {
	return <Text selectable style={style}>{children}</Text>;
}
