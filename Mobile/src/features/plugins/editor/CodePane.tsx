import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { AssistBar } from "./AssistBar";
import { CodeField } from "./CodeField";
import type { EditorStore } from "./EditorStore";
import { useSyntaxCheck } from "./UseSyntaxCheck";

interface Props {
	store: EditorStore;

	/** The last run. Its failing line is marked until the source is edited. */
	lastRun: { source: string; failure: PluginFailure | null };
	onFocusChange: (focused: boolean) => void;
}

export function CodePane({ store, lastRun, onFocusChange }: Props): ReactNode {
	const problem = useSyntaxCheck(store);
	const failedLine = useStore(store, state => lastRun.source === state.document.text ? lastRun.failure?.line : null);

	// A line that is still being typed is not painted as wrong.
	const unfinished = useStore(store, ({ typing, document, selection }) => typing && document.lineAt(selection.end) + 1 === problem?.line);
	return (
		<>
			<CodeField store={store} markedLine={unfinished ? null : problem?.line ?? failedLine ?? null} onFocusChange={onFocusChange} />
			<AssistBar store={store} problem={problem} />
		</>
	);
}
