import { type ReactNode, useEffect, useId, useLayoutEffect, useRef } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { removeLayer, showLayer } from "@/stores/Layers";
import { ThemeProvider, useTheme } from "@/theme/Theme";
import type { LayerProps } from "./LayerProps";

function Sheet({ label, onClose, children }: LayerProps): ReactNode {
	const sheet = useRef<View>(null);
	useEffect(() => {
		if (sheet.current) {
			AccessibilityInfo.sendAccessibilityEvent(sheet.current, "focus");
		}
	}, []);
	return <View ref={sheet} collapsable={false} role="dialog" aria-label={label} onAccessibilityEscape={onClose} style={styles.sheet}>{children}</View>;
}

/**
 * Hands its children to `LayerHost`. A native modal won't do: iOS shows only one at a time, and dismisses a picker along with it.
 * The children get the theme but no other context of the screen, and each change one render late, so a text field's state must live among them.
 */
export function Layer(props: LayerProps): null {
	const id = useId();
	const { dark } = useTheme();
	useLayoutEffect(() => {
		// The field that is now covered must take no more keys.
		Keyboard.dismiss();
		return () => removeLayer(id);
	}, [id]);
	useLayoutEffect(() => showLayer(id, <ThemeProvider dark={dark}><Sheet {...props} /></ThemeProvider>));
	return null;
}

const styles = StyleSheet.create({
	sheet: { flex: 1 }
});
