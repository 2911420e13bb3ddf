import type { Alert, Client, Session } from "@mud-client/engine/client";
import { AppState } from "react-native";
import { t } from "@mud-client/locales";
import { watchPlay } from "@/boot/PlayWatch";
import type { Notifier } from "@/platform/Types";
import { selectedAmong, selectSession, useSelectedSessionId } from "@/stores/SessionViews";
import { showToast } from "@/stores/Toasts";
import { requestVisit, useShownScreen } from "@/stores/Visits";
import { sessionsOnline } from "../session/SessionStates";

/** The screens on which a tell can be read as it comes. */
const WATCHING_SCREENS: readonly (string | null)[] = ["Session", "Chat"];

const inBackground = (): boolean => AppState.currentState === "background";

/** A refused notification is ignored, because the session is still marked as unread. */
const ignoreRefusal = (): void => {};

function watchedSession({ sessions }: Client): Session | undefined {
	const isWatching = !inBackground() && WATCHING_SCREENS.includes(useShownScreen.getState());
	return isWatching ? selectedAmong(sessions.get(), useSelectedSessionId.getState()) : undefined;
}

function open({ sessions }: Client, sessionId: string): void {
	const session = sessions.get().find(({ id }) => id === sessionId);
	if (session) {
		requestVisit(navigation => {
			selectSession(session);
			navigation.navigate("Session");
		});
	}
}

/** Tells the engine which session is being looked at, and shows its alerts: as toasts in the foreground, and as notifications in the background. */
export function deliverAlerts(client: Client, notifier: Notifier): void {
	const notified = new Set<Session>();
	let hasAsked = false;

	function deliver(session: Session, { text, isQuiet }: Alert): void {
		const { name } = session.status.get();
		if (inBackground()) {
			notified.add(session);
			notifier.show({ sessionId: session.id, title: name, text, isQuiet }).catch(ignoreRefusal);
			return;
		}
		showToast(session.alerts.unread.get()
			? { message: t("alerts:from", { source: name, text }), action: { label: t("alerts:open"), onPress: () => open(client, session.id) } }
			: { message: text });
		if (!isQuiet) {
			notifier.vibrate?.().catch(ignoreRefusal);
		}
	}

	const review = watchPlay(client, async () => {
		const watched = watchedSession(client);
		const sessions = client.sessions.get();
		sessions.forEach(session => session.alerts.setWatched(session === watched));
		for (const session of [...notified].filter(other => other === watched || !sessions.includes(other))) {
			notified.delete(session);
			notifier.withdraw(session.id).catch(ignoreRefusal);
		}

		// Permission can't be requested from the background, so it is requested at the first connection, before it is needed.
		if (!hasAsked && !inBackground() && sessionsOnline(client).some(session => session.status.get().state === "connected")) {
			hasAsked = true;
			notifier.askPermission().catch(ignoreRefusal);
		}
	});
	useShownScreen.subscribe(review);
	useSelectedSessionId.subscribe(review);
	client.alerts.on(({ session, alert }) => deliver(session, alert));
	notifier.onOpen(sessionId => open(client, sessionId));
}
