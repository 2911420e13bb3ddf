import type { Point } from "@mud-client/scripting/widgets/HitTest";
import type { ReactNode } from "react";
import { type GestureResponderEvent, Pressable, type PressableProps, StyleSheet } from "react-native";

interface Props extends Omit<PressableProps, "children" | "onPress" | "style"> {
	onTap: (point: Point) => void;
	children: ReactNode;
}

/** Reports where it was tapped, from its own top left corner. */
export function TapArea({ onTap, ...rest }: Props): ReactNode {
	function report({ currentTarget, nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
		// A key press has no position.
		if (pageX !== undefined) {
			currentTarget.measure((...[, , , , left, top]) => onTap({ x: pageX - left, y: pageY - top }));
		}
	}

	return <Pressable tabIndex={-1} {...rest} onPress={report} style={({ pressed }) => [styles.area, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
	area: { flex: 1 },
	pressed: { opacity: 0.8 }
});
