import { deviceKey } from "@mud-client/engine/storage";
import { useState } from "react";
import { useClient } from "./UseClient";

/** A layout switch that this device remembers. It is not included in an export. */
export function useDeviceSwitch(name: string, initially: boolean): [boolean, (isOn: boolean) => void] {
	const { preferences } = useClient().library;
	const [isOn, setOn] = useState(() => Boolean(preferences.get(deviceKey(name)) ?? initially));

	function save(value: boolean): void {
		setOn(value);
		preferences.set(deviceKey(name), value);
	}

	return [isOn, save];
}
