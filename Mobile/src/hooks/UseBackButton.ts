import { useEffect, useEffectEvent } from "react";
import { onBackButton } from "@/platform/BackButton";

/** Handles Android's or the browser's back button while the component is mounted. The most recently mounted handler wins. */
export function useBackButton(onBack: () => void): void {
	const handleBack = useEffectEvent(onBack);
	useEffect(() => onBackButton(() => handleBack()), []);
}
