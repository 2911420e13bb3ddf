import { type ReactNode, useLayoutEffect } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useBackButton } from "@/hooks/UseBackButton";
import { useOpenDialogs } from "@/stores/OpenDialogs";

interface Props {
	label: string;

	/** Called for Escape and the back button. */
	onClose: () => void;
	children: ReactNode;
}

/** Covers the whole app while it is mounted, and stays above the keyboard. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
	useBackButton(onClose);
	useLayoutEffect(() => {
		useOpenDialogs.setState(count => count + 1);
		return () => useOpenDialogs.setState(count => count - 1);
	}, []);
	return (
		<Modal transparent statusBarTranslucent navigationBarTranslucent supportedOrientations={["portrait", "landscape"]} aria-label={label} onRequestClose={onClose}>
			<GestureHandlerRootView style={styles.fill}>
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>{children}</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</Modal>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 }
});
