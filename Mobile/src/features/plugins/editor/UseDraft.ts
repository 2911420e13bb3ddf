import { useEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { useClient } from "@/hooks/UseClient";
import { goToLine, startEditing } from "../code/EditorState";
import { type Draft, keepDraft, readDraft, savedText } from "../library/Drafts";
import type { EditorStore } from "./EditorStore";

/** A keystroke after a pause this long is saved at once. Faster typing is left to the library's batched writes. */
const REST_MS = 1000;

interface EditedDraft {
	readonly store: EditorStore;
	readonly name: string;
	readonly dirty: boolean;

	/** Whether the editor opened on text that had never been saved. */
	readonly restored: boolean;
	setName(name: string): void;
}

/** The text being edited, which is kept as a draft at every change. */
export function useDraft(pluginId: string | null, line: number | undefined): EditedDraft {
	const { library, clock } = useClient();
	const [{ saved, draft, store, names }] = useState(() => {
		const texts = { saved: savedText(library, pluginId), draft: readDraft(library, pluginId) };
		const opened: Draft = texts.draft ?? texts.saved;
		const state = startEditing(opened.source);
		return { ...texts, store: createStore(() => line ? goToLine(state, line) : state), names: createStore(() => opened.name) };
	});

	useEffect(() => {
		let sourceChangedAt = -Infinity;
		function keep(atOnce: boolean): void {
			keepDraft(library, pluginId, { name: names.getState(), source: store.getState().document.text });
			if (atOnce) {
				void library.flush();
			}
		}
		const subscriptions = [
			names.subscribe(() => keep(false)),
			store.subscribe(({ document }, previous) => {
				if (document !== previous.document) {
					keep(clock.now() - sourceChangedAt >= REST_MS);
					sourceChangedAt = clock.now();
				}
			})
		];
		return () => subscriptions.forEach(unsubscribe => unsubscribe());
	}, [library, clock, pluginId, store, names]);

	const name = useStore(names);
	const sourceChanged = useStore(store, state => state.document.text !== saved.source);
	return { store, name, dirty: sourceChanged || name !== saved.name, restored: draft !== null, setName: text => names.setState(text, true) };
}
