import { beforeEach, jest } from "@jest/globals";
import { configure } from "@testing-library/react-native";
import { AppState, NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { fakeNotifeeModule } from "./FakeNotifications";
import { phone as mockPhone, resetPhone } from "./FakePhone";
import { fakeTcpModule, sockets } from "./FakeTcpModule";
import { installPhoneTimers } from "./FakeTimers";

configure({ asyncUtilTimeout: 30_000 });

NativeModules.TcpSockets = fakeTcpModule;
NativeModules.NotifeeApiModule = fakeNotifeeModule;
globalThis.expo.modules.ExponentConstants = {};

installPhoneTimers();
ErrorUtils.setGlobalHandler = handler => Object.assign(mockPhone, { onUncaught: handler });
AppState.addEventListener = (_type, listener) => {
	const listeners = mockPhone.appStateListeners.add(listener as (state: string) => void);
	return { remove: () => void listeners.delete(listener as (state: string) => void) };
};

jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => ({
	...require("react-native-safe-area-context/jest/mock").default,
	SafeAreaView: require("react-native").View
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const list = () => ({ x: 0, y: 0, width: 390, height: 700 });
	return {
		...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: list,
		measureFirstChildLayout: list,
		measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 20 })
	};
});

jest.mock("react-native/Libraries/Modal/Modal", () => ({ __esModule: true, default: require("./FakeModal").FakeModal }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: require("./FakeModal").presentedBySystem(require("./FakePhone").documentPicker) }));
jest.mock("expo-file-system", () => require("./FakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: require("./FakeModal").presentedBySystem(require("./FakePhone").shareSheet) }));
jest.mock("expo-haptics", () => ({ NotificationFeedbackType: {}, notificationAsync: async () => mockPhone.vibrations++ }));
jest.mock("@/platform/phone/BackgroundTime", () => ({
	backgroundTime: {
		hold: async () => mockPhone.heldSince ??= Date.now(),
		release: async () => mockPhone.heldSince = null
	}
}));
jest.mock("expo-keep-awake", () => ({
	activateKeepAwakeAsync: async () => Object.assign(mockPhone, { awake: true }),
	deactivateKeepAwake: async () => Object.assign(mockPhone, { awake: false })
}));
jest.mock("expo-secure-store", () => ({
	getItemAsync: async (key: string) => mockPhone.passwords.get(key) ?? null,
	setItemAsync: async (key: string, secret: string) => mockPhone.passwords.set(key, secret),
	deleteItemAsync: async (key: string) => mockPhone.passwords.delete(key)
}));
jest.mock("expo-sqlite", () => ({
	openDatabaseAsync: async () => {
		const { database } = mockPhone;
		return {
			execAsync: database.exec.bind(database),
			runAsync: database.run.bind(database),
			getAllAsync: database.all.bind(database),
			closeAsync: async () => database.close()
		};
	}
}));

beforeEach(() => {
	// The engine updates screens from its own timers, as it does on a phone, and React would warn of each update.
	Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
	AppState.currentState = "active";
	sockets.length = 0;
	resetPhone();
});
