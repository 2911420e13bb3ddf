import { AppRegistry, AppState, DeviceEventEmitter, Platform } from "react-native";
import type { Notification } from "react-native-notify-kit";
import { phone } from "./FakePhone";
import { settle } from "./FakeTimers";

// The native half of react-native-notify-kit, after its source. Its JavaScript half, with its validation, is the real one.

const EVENT = "app.notifee.notification-event";
const SERVICE_TASK = "app.notifee.foreground-service-headless-task";
const PRESS = 1;
const ACTION_PRESS = 2;

const headlessTasks = new Map<string, () => (data: unknown) => Promise<void>>();
AppRegistry.registerHeadlessTask = (key, provider) => void headlessTasks.set(key, provider);

const isAndroid = Platform.OS === "android";
const inBackground = () => AppState.currentState === "background";
const settings = async () => ({ authorizationStatus: { granted: 1, refused: 0, unasked: isAndroid ? 0 : -1 }[phone.permission], ios: {}, android: {} });

/** As Android's HtmlCompat.fromHtml. */
const rendered = (text?: string) => isAndroid ? text?.replace(/<[^>]*>/g, "").replaceAll("&lt;", "<").replaceAll("&amp;", "&") : text;

async function runHeadless(key: string, data: unknown) {
	await settle();
	const count = (change: number) => database === phone.database && (phone.headlessTasks += change);
	const { database } = phone;
	count(1);
	await headlessTasks.get(key)!()(data);
	count(-1);
}

function startService(notification: Notification) {
	if (inBackground()) {
		throw new Error("ForegroundServiceStartNotAllowedException");
	}
	phone.service = notification.id!;
	void runHeadless(SERVICE_TASK, { notification });
}

export const fakeNotifeeModule = {
	addListener() {},
	removeListeners() {},
	getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
	getNotificationSettings: settings,
	getDisplayedNotifications: async () => [...phone.notifications.keys()].map(id => ({ id })),
	createChannel: async ({ id }: { id: string }) => void phone.channels.add(id),
	cancelDisplayedNotification: async (id: string) => void phone.notifications.delete(id),
	cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach(id => phone.notifications.delete(id)),

	async requestPermission() {
		if (phone.permission === "unasked" && !inBackground()) {
			phone.permission = phone.permissionAnswer;
		}
		return settings();
	},

	async displayNotification(notification: Notification) {
		if (isAndroid && notification.android!.asForegroundService && phone.service === null) {
			startService(notification);
		}
		if (phone.permission === "granted" && (!isAndroid || phone.channels.has(notification.android!.channelId!))) {
			phone.notifications.set(notification.id!, { ...notification, title: rendered(notification.title), body: rendered(notification.body) });
		}
	},

	async stopForegroundService() {
		if (phone.service === null && inBackground()) {
			phone.onUncaught(new Error("defensive startForeground() failed"));
		}
		phone.notifications.delete(phone.service ?? "");
		phone.service = null;
	}
};

/** Presses a notification, or one of its buttons. In the background, Android delivers that through a headless task. */
export async function pressNotification(notification: Notification, button?: string) {
	const pressAction = notification.android?.actions?.find(({ title }) => title === button)?.pressAction;
	const event = { type: button ? ACTION_PRESS : PRESS, detail: { notification, pressAction } };
	if (isAndroid && inBackground()) {
		await runHeadless(EVENT, event);
	}
	else {
		DeviceEventEmitter.emit(inBackground() ? `${EVENT}-background` : EVENT, event);
	}
}
