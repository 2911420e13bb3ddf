import type { ViewProps } from "react-native";
import type { Camera } from "./UseCamera";

/** A phone has no wheel. */
export function useWheelZoom(_camera: Camera): ViewProps {
	return {};
}
