import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { Button } from "../Button";
import { DialogBox, type DialogBoxProps } from "./DialogBox";
import { Overlay } from "./Overlay";

/** A dialog that is open while it is mounted. A tap outside, Escape and the back button call `onClose`. Without `actions`, it has a Close button. */
export function Dialog({ onClose, actions, ...box }: DialogBoxProps & { onClose: () => void }): ReactNode {
	return (
		<Overlay label={box.title} onClose={onClose}>
			<DialogBox {...box} actions={actions ?? <Button kind="plain" label={t("app:close")} onPress={onClose} />} onScrimPress={onClose} />
		</Overlay>
	);
}
