import type { PlacedWidget } from "@mud-client/engine/client";

export interface FrameProps {
	placed: PlacedWidget;

	/** The page's HTML, which has already been sanitised. */
	html: string;
	onLoad: () => void;
}
