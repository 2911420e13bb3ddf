import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useBackButton } from "@/hooks/UseBackButton";
import { useOpenDialogs } from "@/stores/OpenDialogs";
import { Layer } from "./Layer";
import type { LayerProps } from "./LayerProps";

/** Covers the whole app while it is mounted, and stays above the keyboard. */
export function Overlay({ label, onClose, children }: LayerProps): ReactNode {
	useBackButton(onClose);
	useLayoutEffect(() => {
		useOpenDialogs.setState(count => count + 1);
		return () => useOpenDialogs.setState(count => count - 1);
	}, []);
	return (
		<Layer label={label} onClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={styles.fill}>{children}</KeyboardAvoidingView>
		</Layer>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 }
});
