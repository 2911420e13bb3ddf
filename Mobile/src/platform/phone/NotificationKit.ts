import { Emitter } from "@mud-client/engine/utils";
import notifee, { type Event } from "react-native-notify-kit";

/** The name that app.json gives the status bar's icon. */
export const SMALL_ICON = "notification";

/** Presses on notifications and their buttons. The library has one channel for the foreground, and room for one handler in the background. */
export const notificationEvents = new Emitter<Event>();

notifee.onForegroundEvent(event => notificationEvents.emit(event));
notifee.onBackgroundEvent(async event => notificationEvents.emit(event));
