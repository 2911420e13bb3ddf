import { AppState } from "react-native";
import notifee, { AndroidImportance, EventType } from "react-native-notify-kit";
import { t } from "@mud-client/locales";
import type { BackgroundKeeper, BackgroundNeed } from "../Types";
import { backgroundTime } from "./BackgroundTime";
import { notificationEvents, SMALL_ICON } from "./NotificationKit";

/** Names both the channel and the notification. */
const ID = "connection";
const DISCONNECT = "disconnect";

async function showService(sessions: number): Promise<void> {
	await notifee.createChannel({ id: ID, name: t("alerts:channels.connection"), importance: AndroidImportance.LOW, vibration: false, badge: false });
	await notifee.displayNotification({
		id: ID,
		title: t("alerts:service.sessions", { count: sessions }),
		android: {
			channelId: ID,
			smallIcon: SMALL_ICON,
			asForegroundService: true,
			ongoing: true,
			autoCancel: false,
			onlyAlertOnce: true,
			actions: [{ title: t("alerts:service.disconnect"), pressAction: { id: DISCONNECT } }]
		}
	});
}

/** A foreground service keeps the process and its network. React Native runs timers in the background only while the service's task is pending. */
export class AndroidService implements BackgroundKeeper {
	private isRunning = false;

	/** The session count that the notification currently shows. */
	private shownSessions = 0;

	private taskEnds: (() => void)[] = [];

	/** Stops any service left from before the JavaScript restarted, because the service survives a restart and its task does not. */
	private readonly leftoverStopped = notifee.getDisplayedNotifications()
		.then(shown => shown.some(({ id }) => id === ID) ? notifee.stopForegroundService() : undefined)
		.catch(() => undefined);

	constructor() {
		// The task starts up to half a second after the service, which may have ended by then.
		notifee.registerForegroundService(() => new Promise(end => this.isRunning ? this.taskEnds.push(end) : end()));

		// A notification that was posted before the permission was given is not shown, so it is posted again.
		AppState.addEventListener("change", () => {
			this.shownSessions = 0;
		});
	}

	async keep({ sessions, needsTimers }: BackgroundNeed): Promise<void> {
		await this.leftoverStopped;
		const inForeground = AppState.currentState === "active";
		if (sessions === 0) {
			await this.stop();
		}

		// Android lets an app start a service only from the foreground.
		else if (this.isRunning ? sessions !== this.shownSessions : inForeground) {
			await this.show(sessions);
		}
		await (this.isRunning && needsTimers && !inForeground ? backgroundTime.hold() : backgroundTime.release());
	}

	onDisconnect(listener: () => void): void {
		notificationEvents.on(({ type, detail }) => type === EventType.ACTION_PRESS && detail.pressAction?.id === DISCONNECT && listener());
	}

	private async show(sessions: number): Promise<void> {
		const wasRunning = this.isRunning;
		this.isRunning = true;
		try {
			await showService(sessions);
			this.shownSessions = sessions;
		}
		catch {
			// The app left the foreground meanwhile, so the service is started when it returns.
			this.isRunning = wasRunning;
		}
	}

	/** Stopping a service that isn't running would crash the app in the background. */
	private async stop(): Promise<void> {
		if (this.isRunning) {
			this.isRunning = false;
			this.taskEnds.splice(0).forEach(end => end());
			await notifee.stopForegroundService();
		}
	}
}
