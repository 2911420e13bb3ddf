import type { Session } from "@mud-client/engine/client";
import type { RefObject } from "react";
import { create, createStore, type StoreApi } from "zustand";
import type { ListedLine } from "@/components/list/LineRows";
import type { ListPlace } from "@/components/list/UseHolding";

/** What the screen remembers of a session while another is shown. */
interface SessionView {
	readonly draft: StoreApi<string>;

	/** What is typed in the search bar, or null while that is closed. */
	readonly search: StoreApi<string | null>;
	readonly place: RefObject<ListPlace<ListedLine> | null>;
}

const views = new WeakMap<Session, SessionView>();

export function viewOf(session: Session): SessionView {
	let view = views.get(session);
	if (!view) {
		view = { draft: createStore(() => ""), search: createStore<string | null>(() => null), place: { current: null } };
		views.set(session, view);
	}
	return view;
}

export const useSelectedSessionId = create<string | null>(() => null);

export function selectSession(session: Session): void {
	useSelectedSessionId.setState(session.id);
}

/** The selected session, or the first one if that has been closed. */
export function selectedAmong(sessions: readonly Session[], selectedId: string | null): Session | undefined {
	return sessions.find(session => session.id === selectedId) ?? sessions[0];
}
