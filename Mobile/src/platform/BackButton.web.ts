import type { Cancel } from "@mud-client/protocol/types/Cancel";

// The app pushes a history entry of its own. The browser's Back therefore stays on this page, and the app handles it and moves forward again.

const APP_ENTRY = "app";

export const LEAVING_CLOSES_SESSIONS = true;

let handlers: (() => void)[] = [];
let onReturn: (() => void) | undefined;

function answerBack(): void {
	if (history.state === APP_ENTRY) {
		onReturn?.();
		onReturn = undefined;
	}
	else {
		onReturn = handlers.at(-1);
		history.forward();
	}
}

if (history.state !== APP_ENTRY) {
	history.pushState(APP_ENTRY, "");
}
window.addEventListener("popstate", answerBack);

export function onBackButton(handler: () => void): Cancel {
	handlers.push(handler);
	return () => {
		handlers = handlers.filter(other => other !== handler);
	};
}

export function leaveApp(): void {
	history.go(-2);
}
