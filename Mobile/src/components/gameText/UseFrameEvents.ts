import type { ViewProps } from "react-native";
import type { TextActions } from "./TextActions";

/** On a phone, each row handles its own touches. */
export function useFrameEvents(_actions: TextActions): ViewProps {
	return {};
}
