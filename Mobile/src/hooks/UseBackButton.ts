import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes Android's back button over while the component is mounted. The latest to mount wins. */
export function useBackButton(onBack: () => void): void {
	const handleBack = useEffectEvent(onBack);
	useEffect(() => {
		if (Platform.OS !== "android") {
			return undefined;
		}
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => subscription.remove();
	}, []);
}
