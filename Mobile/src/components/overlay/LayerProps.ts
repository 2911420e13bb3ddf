import type { ReactNode } from "react";

export interface LayerProps {
	label: string;

	/** Called for Escape and the back button. */
	onClose: () => void;
	children: ReactNode;
}
