import { checkSyntax } from "@mud-client/scripting/plugin/PluginSource";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import { useEffect, useState } from "react";
import type { EditorStore } from "./EditorStore";

export type SyntaxProblem = NonNullable<ReturnType<typeof checkSyntax>>;

/** The pause in typing before a syntax check. It grows with the file, because compiling a long file blocks a phone for longer. */
const PAUSE_MS = { least: 400, perCharacter: 0.015, most: 3000 };

const problemIn = (source: string): SyntaxProblem | null => checkSyntax(source) ?? readSettings(source).fault;

/** The source's first syntax error or faulty setting as of the last pause in typing, null if it has none, and undefined before the first check. */
export function useSyntaxCheck(store: EditorStore): SyntaxProblem | null | undefined {
	const [problem, setProblem] = useState<SyntaxProblem | null>();
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		function checkSoon(): void {
			const { text } = store.getState().document;
			clearTimeout(timer);
			timer = setTimeout(() => setProblem(problemIn(text)), Math.min(PAUSE_MS.most, PAUSE_MS.least + text.length * PAUSE_MS.perCharacter));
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
