import type { PlacedWidget } from "@mud-client/engine/client";
import type { WidgetContent, WidgetSize } from "@mud-client/scripting/types/Widget";
import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { drawingTurns } from "./DrawingGuard";

export interface Shown {
	readonly content: WidgetContent;
	readonly size: WidgetSize;
}

/** A widget's content and size, which change only in its plugin's turn. While it is paused, new content waits. */
export function useShownContent(placed: PlacedWidget, size: WidgetSize | null, paused: boolean): Shown | null {
	// A store is used because its change renders in the same frame. A `useState` change could be batched with another widget's.
	const [store] = useState(() => createStore<Shown | null>(() => null));

	useEffect(() => {
		if (!size) {
			return undefined;
		}
		const askForTurn = drawingTurns(placed, () => {
			const before = store.getState();
			const content = paused && before ? before.content : placed.content.get();
			if (content !== before?.content || size !== before.size) {
				store.setState({ content, size }, true);
			}
		});
		const cancelTurn = askForTurn();
		const stopWatching = paused ? undefined : placed.content.watch(askForTurn);
		return () => {
			cancelTurn();
			stopWatching?.();
		};
	}, [placed, size, paused, store]);

	return useStore(store);
}
