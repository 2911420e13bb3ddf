import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";
import notifee, { AndroidImportance, AndroidVisibility, AuthorizationStatus, EventType } from "react-native-notify-kit";
import { t } from "@mud-client/locales";
import type { Notifier } from "../Types";
import { notificationEvents, SMALL_ICON } from "./NotificationKit";

const CHANNEL = "alerts";

/** On Android the library reads a title and a body as HTML. */
function asText(text: string): string {
	return Platform.OS === "android" ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;
}

export const phoneNotifier: Notifier = {
	async askPermission() {
		await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
	},

	async show({ sessionId, title, text, isQuiet }) {
		if ((await notifee.getNotificationSettings()).authorizationStatus < AuthorizationStatus.AUTHORIZED) {
			return;
		}
		await notifee.createChannel({ id: CHANNEL, name: t("alerts:channels.alerts"), importance: AndroidImportance.HIGH, sound: "default" });
		await notifee.displayNotification({
			id: sessionId,
			title: asText(title),
			body: asText(text),
			android: { channelId: CHANNEL, smallIcon: SMALL_ICON, visibility: AndroidVisibility.PRIVATE, onlyAlertOnce: isQuiet, showTimestamp: true },
			ios: isQuiet ? {} : { sound: "default" }
		});
	},

	withdraw: sessionId => notifee.cancelDisplayedNotification(sessionId),

	vibrate: () => notificationAsync(NotificationFeedbackType.Warning),

	onOpen(listener) {
		notificationEvents.on(({ type, detail }) => type === EventType.PRESS && listener(detail.notification?.id ?? ""));
	}
};
