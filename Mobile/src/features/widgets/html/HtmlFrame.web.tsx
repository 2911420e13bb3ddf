import morphdom from "morphdom";
import { type ReactNode, type SyntheticEvent, useEffect, useLayoutEffect, useState } from "react";
import { createStore, useStore } from "zustand";
import { drawingTurns } from "../DrawingGuard";
import type { FrameProps } from "./FrameProps";
import { pageFor } from "./Page";
import { watchGestures } from "./PageGestures";
import { reportFault } from "./WebEngine";

const EMPTY_PAGE = pageFor("");
const FRAME_STYLE = { display: "block", width: "100%", height: "100%", border: 0, colorScheme: "dark" };

/** Changes only what differs, so that scroll positions, a click in progress and a section that the player opened all survive. */
function update(page: Document, html: string): void {
	const body = page.createElement("body");
	body.innerHTML = html;
	morphdom(page.body, body, {
		childrenOnly: true,
		onBeforeElUpdated(shown, next) {
			if (shown.localName === "details") {
				next.toggleAttribute("open", shown.hasAttribute("open"));
			}
			return !shown.isEqualNode(next);
		}
	});
}

/** The iframe loads once and runs no script. It shares the app's origin only so that the app can update it and listen for its clicks. */
export function HtmlFrame({ placed, html, onLoad }: FrameProps): ReactNode {
	const { widget } = placed;
	const [loaded] = useState(() => createStore<Document | null>(() => null));
	const page = useStore(loaded);

	useLayoutEffect(() => {
		if (page) {
			update(page, html);
		}
	}, [page, html]);

	useEffect(() => page ? watchGestures(page, widget) : undefined, [page, widget]);

	useEffect(() => {
		page?.documentElement.style.setProperty("touch-action", widget.swipeable ? "pan-y" : "auto");
	}, [page, widget.swipeable]);

	function open({ currentTarget: { contentDocument } }: SyntheticEvent<HTMLIFrameElement>): void {
		// A frame that the browser blocked still fires `load`, but its error page has no document that the app can read.
		if (contentDocument) {
			drawingTurns(placed, () => loaded.setState(contentDocument, true))();
			onLoad();
		}
		else {
			reportFault("failed");
		}
	}

	return <iframe title={widget.title} sandbox="allow-same-origin" srcDoc={EMPTY_PAGE} onLoad={open} style={FRAME_STYLE} />;
}
