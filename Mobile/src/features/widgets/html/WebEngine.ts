import { create } from "zustand";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

type EngineFault = "failed" | "killed" | "slow";
type Restriction = EngineFault | "setting";

interface WebEngine {
	/** All HTML widgets share one web engine, so a fault in one applies to them all. */
	readonly fault: EngineFault | null;

	/** The reason whose banner the player has closed. */
	readonly dismissed: Restriction | null;
}

export const useWebEngine = create<WebEngine>(() => ({ fault: null, dismissed: null }));

export function reportFault(fault: EngineFault): void {
	useWebEngine.setState(engine => ({ fault: fault === "slow" ? engine.fault ?? fault : fault }));
}

export function retryEngine(): void {
	useWebEngine.setState({ fault: null, dismissed: null });
}

/** Called when a page has loaded. If the engine had been marked as slow, it is used again. */
export function reportLoaded(): void {
	if (useWebEngine.getState().fault === "slow") {
		retryEngine();
	}
}

/** Why HTML widgets show as plain text, or null when they don't. */
export function useRestriction(): Restriction | null {
	const forced = useLive(useClient().library.settings).plainHtmlWidgets;
	const fault = useWebEngine(engine => engine.fault);
	return forced ? "setting" : fault;
}
