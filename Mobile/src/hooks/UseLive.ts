import type { Live } from "@mud-client/engine/utils/Live";
import { useEffect, useMemo } from "react";
import { createStore, useStore } from "zustand";
import { onNextFrame } from "@/utils/Frames";

/** Reads one of the engine's changing values, and renders again at most once a frame. */
export function useLive<Value>(live: Live<Value>): Value {
	const store = useMemo(() => createStore<Value>(() => live.get()), [live]);
	useEffect(() => {
		const feed = (): void => store.setState(live.get(), true);
		feed();
		return live.watch(() => onNextFrame(feed));
	}, [live, store]);
	return useStore(store);
}
