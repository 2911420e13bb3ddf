import { zodResolver } from "@hookform/resolvers/zod";
import { straighten } from "@mud-client/engine/client";
import type { SavedMap } from "@mud-client/engine/storage";
import { VARIABLE_TYPES, type VariableForm, variableForm, variableSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { RouteProp } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Platform } from "react-native";
import { ChoiceField } from "@/components/form/ChoiceField";
import { DeleteButton } from "@/components/form/DeleteButton";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { useClient } from "@/hooks/UseClient";
import type { AutomationRoutes } from "./Routes";
import { SavedVariables } from "./SavedVariables";
import { useServerOptions } from "./UseServerOptions";

const TYPE_OPTIONS = VARIABLE_TYPES.map(value => ({ value, label: t(`automation:variable.types.${value}`) }));

/** iOS curls the quotes that JSON and commands need. */
const asTyped = (values: VariableForm): VariableForm => Platform.OS === "ios" ? { ...values, value: straighten(values.value) } : values;

function VariableEditor({ profileId, name, saved }: AutomationRoutes["VariableEditor"] & { saved: SavedMap<Json> }): ReactNode {
	const client = useClient();
	const server = useServerOptions().find(({ value }) => value === profileId);
	const resolver = zodResolver(variableSchema(other => other !== name && saved.get(other) !== undefined));
	const form = useForm<VariableForm, unknown, { name: string; value: Json }>({
		defaultValues: name === undefined ? variableForm("", "") : variableForm(name, saved.get(name) ?? ""),
		resolver: (values, context, options) => resolver(asTyped(values), context, options)
	});
	const { control } = form;
	const type = useWatch({ control, name: "type" });

	/** Variables usually wait for a batch, but the player's own change is written at once. */
	async function store(key: string, value: Json | undefined): Promise<void> {
		await client.saveVariable(profileId, key, value);
		void client.library.flush();
	}

	async function save(variable: { name: string; value: Json }): Promise<void> {
		// The game may have changed the variable since the form opened. If the player didn't edit the value, the latest one is kept.
		const opened = form.formState.defaultValues;
		const isEdited = form.getValues("type") !== opened?.type || form.getValues("value") !== opened.value;
		const latest = name === undefined || isEdited ? undefined : saved.get(name);
		if (latest === undefined || name !== variable.name) {
			await store(variable.name, latest === undefined ? variable.value : latest);
		}
		if (name !== undefined && name !== variable.name) {
			await store(name, undefined);
		}
	}

	return (
		<FormScreen title={t(name === undefined ? "automation:variable.new" : "automation:variable.edit")} subtitle={server?.label} form={form} onSave={save}>
			<TextField control={control} name="name" label={t("automation:fields.name")} hint={t("automation:variable.nameHint")} code />
			<ChoiceField control={control} name="type" label={t("automation:variable.type")} options={TYPE_OPTIONS} />
			<TextField control={control} name="value" label={t("automation:variable.value")} code multiline={type === "text" || type === "table"} />
			{name !== undefined && <DeleteButton name={name} onDelete={() => store(name, undefined)} />}
		</FormScreen>
	);
}

export function VariableEditorScreen({ route: { params } }: { route: RouteProp<AutomationRoutes, "VariableEditor"> }): ReactNode {
	return <SavedVariables profileId={params.profileId}>{saved => <VariableEditor {...params} saved={saved} />}</SavedVariables>;
}
