import type { TextStyle } from "react-native";

export type RunStyle = Pick<TextStyle, "fontFamily" | "textDecorationLine"> & { color?: string; backgroundColor?: string };

/** A styled stretch inside a Text. */
export { Text as TextRun } from "react-native";
