import { t } from "@mud-client/locales";
import type { Setting } from "@mud-client/scripting/types/Settings";
import type { ReactNode } from "react";
import type { BoundProps } from "@/components/form/BoundProps";
import { ColourField } from "@/components/form/ColourField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import type { SettingsEntries } from "./SettingsForm";

type Props = Pick<BoundProps<SettingsEntries, SettingsEntries>, "control" | "name"> & { setting: Setting };

export function SettingField({ setting: { type, label }, ...bound }: Props): ReactNode {
	switch (type) {
		case "boolean":
			return <SwitchField {...bound} label={label} />;
		case "colour":
			return <ColourField {...bound} label={label} />;

		// The numeric keypads have no minus sign on iOS.
		case "number":
			return <TextField {...bound} label={label} keyboardType="numbers-and-punctuation" />;
		case "list":
			return <TextField {...bound} label={label} hint={t("plugins:settings.hints.list")} code />;
		case "text":
			return <TextField {...bound} label={label} code />;
	}
}
