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
 * Renders its children in `LayerHost`, like a portal.
 * A native modal isn't used because iOS shows only one at a time, and dismisses any picker along with it.
 * The children get the theme but none of the screen's other contexts, and see each change one render late.
 * A text field's state must therefore be inside the children.
 */
export function Layer(props: LayerProps): null {
	const id = useId();
	const { dark } = useTheme();
	useLayoutEffect(() => {
		// The keyboard is dismissed so that a field under the layer gets no more input.
		Keyboard.dismiss();
		return () => removeLayer(id);
	}, [id]);
	useLayoutEffect(() => showLayer(id, <ThemeProvider dark={dark}><Sheet {...props} /></ThemeProvider>));
	return null;
}

const styles = StyleSheet.create({
	sheet: { flex: 1 }
});
