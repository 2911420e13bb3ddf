import { useWindowDimensions } from "react-native";

const WIDE_FROM = 640;
const SHORT_BELOW = 480;

/** A phone in landscape is both wide and short. */
export function useWindowShape(): { wide: boolean; short: boolean } {
	const { width, height } = useWindowDimensions();
	return { wide: width >= WIDE_FROM, short: height < SHORT_BELOW };
}
