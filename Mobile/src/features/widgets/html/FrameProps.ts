import type { PlacedWidget } from "@mud-client/engine/types/Session";

export interface FrameProps {
	placed: PlacedWidget;

	/** Already sanitised. */
	html: string;
	onLoad: () => void;
}
