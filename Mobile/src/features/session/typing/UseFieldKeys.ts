import type { Session } from "@mud-client/engine/client";
import { useEffect, useRef } from "react";
import type { TextInputKeyPressEvent } from "react-native";
import { viewOf } from "@/stores/SessionViews";

const HISTORY_STEPS: Partial<Record<string, number>> = { ArrowUp: 1, ArrowDown: -1 };

/** The texts that the arrow keys or Tab step through. The first is what the player had typed. */
interface Walk {
	readonly kind: "history" | "completions";
	readonly texts: readonly string[];
	readonly index: number;
}

/** Returns the command field's key handler: the arrows step through history, and Tab through the completions. */
export function useFieldKeys(session: Session): (event: TextInputKeyPressEvent) => void {
	const { draft } = viewOf(session);
	const last = useRef<Walk | null>(null);

	// Stepping continues until something else changes the field.
	useEffect(() => draft.subscribe(() => {
		last.current = null;
	}), [draft]);

	function walkOf(kind: Walk["kind"], find: (typed: string) => string[]): Walk {
		const typed = draft.getState();
		return last.current?.kind === kind ? last.current : { kind, texts: [typed, ...find(typed)], index: 0 };
	}

	function show(walk: Walk, index: number): void {
		draft.setState(walk.texts[index]!);
		last.current = index === 0 ? null : { ...walk, index };
	}

	return event => {
		const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
		const step = HISTORY_STEPS[key];
		if (step !== undefined) {
			event.preventDefault();
			const walk = walkOf("history", () => [...session.history.get()].reverse());
			show(walk, Math.min(walk.texts.length - 1, Math.max(0, walk.index + step)));
		}
		else if (key === "Tab" && !shiftKey && draft.getState() !== "") {
			event.preventDefault();
			const walk = walkOf("completions", typed => session.complete(typed).map(({ text }) => text));
			show(walk, (walk.index + 1) % walk.texts.length);
		}
	};
}
