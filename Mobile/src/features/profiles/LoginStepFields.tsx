import { MAX_LOGIN_STEPS, type ProfileForm } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { SPACE } from "@/theme/Tokens";

/** A server's login steps, for a game that the name and password alone don't get into. */
export function LoginStepFields<Output>({ control }: { control: Control<ProfileForm, unknown, Output> }): ReactNode {
	const { fields, append, remove, move } = useFieldArray({ control, name: "loginSteps" });
	return (
		<Section title={t("profiles:steps.title")}>
			<AppText variant="caption">{t("profiles:steps.hint")}</AppText>
			{fields.map(({ id }, index) => {
				const number = index + 1;
				return (
					<View key={id} style={styles.step}>
						<View style={styles.fields}>
							<TextField control={control} name={`loginSteps.${index}.expect`} label={t("profiles:steps.expect", { number })} code />
							<TextField control={control} name={`loginSteps.${index}.send`} label={t("profiles:steps.send", { number })} placeholder={t("profiles:steps.emptyLine")} code />
						</View>
						<View style={styles.actions}>
							{index > 0 && <IconButton icon="up" label={t("profiles:steps.moveUp", { number })} onPress={() => move(index, index - 1)} />}
							<IconButton icon="delete" label={t("profiles:steps.remove", { number })} onPress={() => remove(index)} />
						</View>
					</View>
				);
			})}
			{fields.length < MAX_LOGIN_STEPS && <Button kind="secondary" icon="add" label={t("profiles:steps.add")} onPress={() => append({ expect: "", send: "" })} />}
		</Section>
	);
}

const styles = StyleSheet.create({
	step: { flexDirection: "row", gap: SPACE.tight, paddingBottom: SPACE.small },
	fields: { flex: 1, gap: SPACE.small },
	actions: { justifyContent: "center" }
});
