import { actionOf } from "@mud-client/scripting/html/Actions";
import type { Tap, Widget } from "@mud-client/scripting/types/Widget";
import { HOLD_TIME, swipeDirection, TOUCH_SLOP } from "../gestures/Swipe";

function tapOf({ target, clientX, clientY }: MouseEvent): Tap {
	return { id: actionOf((target as Element).closest("a")?.getAttribute("href") ?? ""), x: clientX, y: clientY };
}

/** Reads gestures inside an iframe, whose events never reach the app's document. Returns a function that stops listening. */
export function watchGestures(page: Document, widget: Widget): () => void {
	const listening = new AbortController();
	let start: Tap | null = null;
	let claimed = false;
	let holdTimer: ReturnType<typeof setTimeout> | undefined;

	function on<Name extends keyof DocumentEventMap>(name: Name, listener: (event: DocumentEventMap[Name]) => void): void {
		page.addEventListener(name, listener, { signal: listening.signal });
	}

	function endPress(): void {
		clearTimeout(holdTimer);
		start = null;
	}

	function hold(tap: Tap): void {
		claimed = true;
		endPress();
		widget.hold(tap);
	}

	on("pointerdown", event => {
		endPress();
		claimed = false;
		start = tapOf(event);
		holdTimer = widget.holdable ? setTimeout(hold, HOLD_TIME, start) : undefined;
	});
	on("pointermove", event => {
		if (start && Math.hypot(event.clientX - start.x, event.clientY - start.y) > TOUCH_SLOP) {
			clearTimeout(holdTimer);
		}
	});
	on("pointerup", event => {
		const direction = start && widget.swipeable && swipeDirection("html", event.clientX - start.x, event.clientY - start.y);
		if (direction) {
			claimed = true;
			widget.swipe(start!, direction);
		}
		endPress();
	});
	on("pointercancel", endPress);
	on("dragstart", event => event.preventDefault());
	on("contextmenu", event => widget.holdable && event.preventDefault());

	// A link must not take the focus, or typing would be lost and Enter would follow the link again.
	on("mousedown", event => tapOf(event).id !== null && event.preventDefault());
	on("click", event => {
		const tap = tapOf(event);
		if ((event.target as Element).closest("a")) {
			event.preventDefault();
		}
		if (tap.id !== null && !claimed) {
			widget.tap(tap);
		}
		claimed = false;
	});

	// If a click has put the focus in the page, typed characters are forwarded to the app, which puts them in the command field.
	on("keydown", event => {
		const { key, ctrlKey, metaKey } = event;
		if (/^\S$/.test(key) && !ctrlKey && !metaKey) {
			document.dispatchEvent(new KeyboardEvent("keydown", { key }));
			event.preventDefault();
			document.execCommand("insertText", false, key);
		}
	});

	return () => {
		endPress();
		listening.abort();
	};
}
