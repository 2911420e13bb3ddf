import type { Widget } from "@mud-client/scripting/types/Widget";

export interface FrameProps {
	widget: Widget;

	/** Already sanitised. */
	html: string;
	onLoad: () => void;
}
