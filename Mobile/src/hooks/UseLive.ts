import type { Live } from "@mud-client/engine/utils";
import { useEffect, useMemo } from "react";
import { createStore, useStore } from "zustand";
import { onNextFrame, onPacedFrame } from "@/utils/Frames";

/** Reads one of the engine's changing values, and renders again at most once a frame. */
export function useLive<Value>(live: Live<Value>, schedule = onNextFrame): Value {
	const store = useMemo(() => createStore<Value>(() => live.get()), [live]);
	useEffect(() => {
		const feed = (): void => store.setState(live.get(), true);
		feed();
		return live.watch(() => schedule(feed));
	}, [live, store, schedule]);
	return useStore(store);
}

/** Like `useLive`, but with fewer renders for a value that a game can change constantly, such as its output. */
export function usePacedLive<Value>(live: Live<Value>): Value {
	return useLive(live, onPacedFrame);
}
