import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayers } from "@/stores/Layers";
import { useOpenDialogs } from "@/stores/OpenDialogs";

/** Draws the layers over its children, and hides all but the topmost from screen readers. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
	const covered = useOpenDialogs(count => count > 0);
	const layers = [...useLayers()];

	// Without `collapsable`, a change of `aria-hidden` would move the native views to a new parent.
	return (
		<>
			<View collapsable={false} aria-hidden={covered} style={styles.screens}>{children}</View>
			{layers.map(([id, content], index) => (
				<View key={id} collapsable={false} aria-hidden={index < layers.length - 1} style={StyleSheet.absoluteFill}>{content}</View>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	screens: { flex: 1 }
});
