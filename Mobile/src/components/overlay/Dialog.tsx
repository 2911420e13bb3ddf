import type { ReactNode } from "react";
import { DialogBox, type DialogBoxProps } from "./DialogBox";
import { Overlay } from "./Overlay";

/** Open for as long as it is mounted. A tap outside, Escape and the back button call `onClose`. */
export function Dialog({ onClose, ...box }: DialogBoxProps & { onClose: () => void }): ReactNode {
	return <Overlay label={box.title} onClose={onClose}><DialogBox {...box} onScrimPress={onClose} /></Overlay>;
}
