import { useCallback, useState } from "react";
import { isTouchScreen } from "@/platform/Pointer";

/** A mouse's click may be the start of a double click, which selects the word. */
const DOUBLE_CLICK_MS = 300;

/** The word that the player has tapped in the output. `tap` and `forget` keep their identity between renders. */
export function useTappedWord(): { word: string | null; tap: (word: string) => void; forget: () => void } {
	const [word, setWord] = useState<string | null>(null);
	const tap = useCallback((tapped: string) => {
		if (isTouchScreen()) {
			setWord(tapped);
		}
		else {
			setTimeout(() => document.getSelection()?.type !== "Range" && setWord(tapped), DOUBLE_CLICK_MS);
		}
	}, []);
	return { word, tap, forget: useCallback(() => setWord(null), []) };
}
