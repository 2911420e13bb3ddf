import type { ReactNode } from "react";
import { SettingsRow } from "./SettingsRow";
import { Switch, type SwitchProps } from "./Switch";

export function SwitchRow({ hint, ...control }: SwitchProps & { hint?: string }): ReactNode {
	return <SettingsRow label={control.label} hint={hint}><Switch {...control} /></SettingsRow>;
}
