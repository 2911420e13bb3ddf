import { Emitter } from "@mud-client/engine/utils";
import type { Notifier } from "../Types";

export function createBrowserNotifier(): Notifier {
	const shown = new Map<string, Notification>();
	const opened = new Emitter<string>();
	return {
		async askPermission() {
			await Notification.requestPermission();
		},

		async show({ sessionId, title, text, isQuiet }) {
			if (Notification.permission !== "granted") {
				return;
			}

			// The old notification is closed, because replacing it by its tag would make no sound.
			shown.get(sessionId)?.close();
			const notification = new Notification(title, { body: text, silent: isQuiet });
			notification.onclick = () => {
				window.focus();
				opened.emit(sessionId);
			};
			shown.set(sessionId, notification);
		},

		async withdraw(sessionId) {
			shown.get(sessionId)?.close();
			shown.delete(sessionId);
		},

		onOpen: listener => void opened.on(listener)
	};
}
