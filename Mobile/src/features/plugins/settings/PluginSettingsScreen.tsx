import { zodResolver } from "@hookform/resolvers/zod";
import { appliesTo } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { readSettings } from "@mud-client/scripting/settings/Settings";
import type { RouteProp } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Choice } from "@/components/Choice";
import { Field } from "@/components/form/Field";
import { FormScreen } from "@/components/form/FormScreen";
import { SwitchField } from "@/components/form/SwitchField";
import { Section } from "@/components/Section";
import { useServerOptions } from "@/features/automation/UseServerOptions";
import { useClient } from "@/hooks/UseClient";
import { useSelectedSessionId } from "@/stores/SessionViews";
import type { PluginRoutes } from "../Routes";
import { SettingField } from "./SettingField";
import { entriesOf, formOf, type SettingsEntries, settingsSchema, withForm } from "./SettingsForm";

/** The form that a plugin's header declares, with each server's own values, and the servers that it runs on. */
export function PluginSettingsScreen({ route: { params: { pluginId } } }: { route: RouteProp<PluginRoutes, "PluginSettings"> }): ReactNode {
	const { library, plugins, sessions } = useClient();
	const currentServers = useServerOptions();
	const [{ plugin, servers, settings, fault }] = useState(() => {
		const opened = library.plugins.get(pluginId)!;
		return { plugin: opened, servers: currentServers, ...readSettings(opened.source) };
	});
	const form = useForm<SettingsEntries>({
		defaultValues: formOf(plugin, settings, servers.map(server => server.value)),
		resolver: zodResolver(settingsSchema(settings))
	});
	const { control } = form;

	// It opens on the game that is being played, or else on the first where the plugin runs.
	const [picked, setPicked] = useState(() => {
		const playing = sessions.get().find(session => session.id === useSelectedSessionId.getState())?.profileId;
		const likeliest = [playing, ...servers.map(server => server.value)].find(id => id !== undefined && appliesTo(plugin, id));
		return Math.max(0, servers.findIndex(server => server.value === likeliest));
	});

	// An invalid value on another server's tab would make Save seem to do nothing, so each attempt switches to the first server with an error.
	const { errors, submitCount } = useFormState({ control });
	const [attempts, setAttempts] = useState(0);
	if (attempts !== submitCount) {
		setAttempts(submitCount);
		setPicked([picked, ...servers.keys()].find(index => errors.servers?.[index]) ?? picked);
	}
	const [everywhere, runsHere] = useWatch({ control, name: ["everywhere", `servers.${picked}.runs`] });

	function reset(): void {
		entriesOf(settings).forEach((entry, index) => form.setValue(`servers.${picked}.entries.${index}`, entry, { shouldDirty: true, shouldValidate: true }));
	}

	return (
		<FormScreen
			title={t("plugins:settings.title")}
			subtitle={plugin.name}
			form={form}
			banner={fault && <Banner tone="danger" message={t("plugins:settings.fault", fault)} />}
			onSave={entries => plugins.save(withForm(library.plugins.get(pluginId) ?? plugin, settings, entries))}
		>
			{settings.length > 0 && (
				<>
					<Field label={t("plugins:settings.server")} hint={t(everywhere || runsHere ? "plugins:settings.serverHint" : "plugins:settings.notHere")}>
						<Choice oneRow label={t("plugins:settings.server")} options={servers.map(({ label }, value) => ({ label, value }))} value={picked} onChange={setPicked} />
					</Field>
					{settings.map((setting, index) => <SettingField key={`${picked}.${index}`} control={control} name={`servers.${picked}.entries.${index}`} setting={setting} />)}
					<Button kind="secondary" icon="restart" label={t("plugins:settings.reset")} onPress={reset} />
				</>
			)}
			<Section title={t("plugins:settings.servers")}>
				<SwitchField control={control} name="everywhere" label={t("plugins:settings.everywhere")} />
				{!everywhere && servers.map(({ value, label }, index) => <SwitchField key={value} control={control} name={`servers.${index}.runs`} label={label} />)}
			</Section>
		</FormScreen>
	);
}
