import { SyntaxCheck, type SyntaxFault } from "@mud-client/scripting/plugin/SyntaxCheck";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import { useEffect, useState } from "react";
import type { EditorStore } from "./EditorStore";

/** The pause in typing before a syntax check. */
const PAUSE_MS = 400;

/** A long file is checked in slices of this length, so that typing goes on. */
const SLICE_MS = 8;

/** The source's first syntax error or faulty setting as of the last pause in typing, null if it has none, and undefined before the first check. */
export function useSyntaxCheck(store: EditorStore): SyntaxFault | null | undefined {
	const [problem, setProblem] = useState<SyntaxFault | null>();
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		function runSlice(check: SyntaxCheck): void {
			const end = Date.now() + SLICE_MS;
			if (check.work(() => Date.now() >= end)) {
				timer = setTimeout(() => runSlice(check));
			}
		}
		function checkSoon(): void {
			const { text } = store.getState().document;
			clearTimeout(timer);
			timer = setTimeout(() => runSlice(new SyntaxCheck(text, fault => setProblem(fault ?? readSettings(text).fault))), PAUSE_MS);
		}
		checkSoon();
		const unsubscribe = store.subscribe((state, previous) => {
			if (state.document !== previous.document) {
				checkSoon();
			}
		});
		return () => {
			clearTimeout(timer);
			unsubscribe();
		};
	}, [store]);
	return problem;
}
