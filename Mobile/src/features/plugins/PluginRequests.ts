import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { viewOf } from "@/stores/SessionViews";
import { showToast } from "@/stores/Toasts";

/** Carries out what a session's plugins ask of the screen, which is to fill the command field. Call it before they start. */
export function followPluginRequests(session: Session): void {
	let lastFilled = "";

	function fill(plugin: string, text: string): void {
		// A plugin may not fill the field at a password prompt, because the text would be hidden and then sent as the password.
		if (session.wantsPassword()) {
			return;
		}
		const { draft } = viewOf(session);
		const typed = draft.getState();
		if (typed !== "" && typed !== lastFilled && typed !== text) {
			showToast({ message: t("plugins:inputReplaced", { plugin }), action: { label: t("plugins:undo"), onPress: () => draft.setState(typed) } });
		}
		lastFilled = text;
		draft.setState(text);
	}

	session.events.on(event => {
		if (event.type === "input") {
			fill(event.plugin, event.text);
		}
	});
}
