import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useTapGuard } from "@/hooks/UseTapGuard";

/** The backdrop that catches taps outside a dialog or a menu. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
	const isMeant = useTapGuard();
	return <Pressable aria-hidden tabIndex={-1} onPress={event => isMeant(event) && onPress()} style={StyleSheet.absoluteFill} />;
}
