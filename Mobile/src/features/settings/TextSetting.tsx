import { settingsSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Input, type InputProps } from "@/components/Input";
import { SettingsRow } from "@/components/SettingsRow";
import { useClient } from "@/hooks/UseClient";
import { showToast } from "@/stores/Toasts";
import { keepSettingDraft, saveSettingDraft, settleSettingDrafts, type TypedSetting } from "./SettingDrafts";

interface Props extends Pick<InputProps, "inputMode" | "code"> {
	name: TypedSetting;
}

export function TextSetting({ name, ...input }: Props): ReactNode {
	const { library } = useClient();
	const label = t(`settings:${name}.label`);
	const [text, setText] = useState(() => String(library.settings.get()[name]));
	const [checked, setChecked] = useState(false);
	const error = checked ? settingsSchema.shape[name].safeParse(text).error?.issues[0]?.message : undefined;

	function change(typed: string): void {
		setText(typed);
		keepSettingDraft(library, name, typed);
	}

	const finish = (): void => setChecked(saveSettingDraft(library, name) !== null);

	useEffect(() => () => settleSettingDrafts(library, [name]).forEach(message => showToast({ tone: "danger", message })), [library, name]);

	return (
		<SettingsRow label={label} hint={t(`settings:${name}.hint`)} error={error}>
			<Input {...input} label={label} value={text} onChangeText={change} onBlur={finish} onSubmitEditing={finish} returnKeyType="done" invalid={Boolean(error)} style={styles.input} />
		</SettingsRow>
	);
}

const styles = StyleSheet.create({
	input: { width: 84, textAlign: "center" }
});
