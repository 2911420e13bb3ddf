import { useEffect, useEffectEvent } from "react";
import { onBackButton } from "@/platform/BackButton";

/** Takes Android's or the browser's back button over while the component is mounted. The latest to mount wins. */
export function useBackButton(onBack: () => void): void {
	const handleBack = useEffectEvent(onBack);
	useEffect(() => onBackButton(() => handleBack()), []);
}
