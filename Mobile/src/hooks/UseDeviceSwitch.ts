import { deviceKey } from "@mud-client/engine/storage/DevicePreferences";
import { useState } from "react";
import { useClient } from "./UseClient";

/** A choice of layout that this device remembers, and that an export leaves behind. */
export function useDeviceSwitch(name: string, initially: boolean): [boolean, (isOn: boolean) => void] {
	const { preferences } = useClient().library;
	const [isOn, setOn] = useState(() => Boolean(preferences.get(deviceKey(name)) ?? initially));

	function save(value: boolean): void {
		setOn(value);
		preferences.set(deviceKey(name), value);
	}

	return [isOn, save];
}
