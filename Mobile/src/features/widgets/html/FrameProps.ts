import type { PlacedWidget } from "@mud-client/engine/types/Session";

export interface FrameProps {
	placed: PlacedWidget;

	/** The page's HTML, which has already been sanitised. */
	html: string;
	onLoad: () => void;
}
