import type { Tap } from "@mud-client/scripting/types/Widget";

export interface FrameProps {
	title: string;

	/** Already sanitised. */
	html: string;
	onTap: (tap: Tap) => void;
	onLoad: () => void;
}
