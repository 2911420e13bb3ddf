import type { ReactNode } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./LayerProps";

/** In a browser a modal is an element of the page, which traps the focus, gives it back and closes on Escape. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
	return <Modal transparent aria-label={label} onRequestClose={onClose}>{children}</Modal>;
}
