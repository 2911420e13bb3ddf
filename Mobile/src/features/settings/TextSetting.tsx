import { settingsSchema } from "@mud-client/engine/validation/SettingsSchema";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { Input, type InputProps } from "@/components/Input";
import { SettingsRow } from "@/components/SettingsRow";
import { useClient } from "@/hooks/UseClient";

interface Props extends Pick<InputProps, "inputMode" | "code"> {
	name: "scrollbackLines" | "commandSeparator" | "defaultKeepaliveSec";
}

/** Saved when the player is done with it, not at each key: on the way to 50000 lines, 500 would trim the scrollback. */
export function TextSetting({ name, ...input }: Props): ReactNode {
	const { library } = useClient();
	const label = t(`settings:${name}.label`);
	const [text, setText] = useState(() => String(library.settings.get()[name]));
	const [checked, setChecked] = useState(false);
	const parsed = settingsSchema.shape[name].safeParse(text);
	const error = checked ? parsed.error?.issues[0]?.message : undefined;

	function save(): void {
		if (parsed.success && parsed.data !== library.settings.get()[name]) {
			library.saveSettings({ [name]: parsed.data });
		}
	}

	function finish(): void {
		save();
		setChecked(!parsed.success);
	}

	const saveOnLeaving = useEffectEvent(save);
	useEffect(() => () => saveOnLeaving(), []);

	return (
		<SettingsRow label={label} hint={t(`settings:${name}.hint`)} error={error}>
			<Input {...input} label={label} value={text} onChangeText={setText} onBlur={finish} onSubmitEditing={finish} returnKeyType="done" invalid={Boolean(error)} style={styles.input} />
		</SettingsRow>
	);
}

const styles = StyleSheet.create({
	input: { width: 84, textAlign: "center" }
});
