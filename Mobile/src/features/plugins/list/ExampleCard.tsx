import type { Plugin } from "@mud-client/engine/types/Records";
import { t } from "@mud-client/locales";
import type { ExamplePlugin } from "@mud-client/scripting/reference/ExamplePlugins";
import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Switch } from "@/components/Switch";
import { useClient } from "@/hooks/UseClient";
import { findByName, pluginFrom } from "../library/PluginRecords";

/** An example ships with the app, so unlike an import it is switched on as it is installed. */
export function ExampleCard({ example, installed }: { example: ExamplePlugin; installed: Plugin | undefined }): ReactNode {
	const { library, plugins } = useClient();
	const { name, description } = example;

	// The plugin is looked up again, so that a double tap installs it once.
	const setEnabled = (enabled: boolean): void => plugins.save({ ...findByName(library.plugins.items.get(), name) ?? pluginFrom(library, example), enabled });
	return (
		<Card
			title={name}
			icon={installed ? "check" : "examples"}
			trailing={installed
				? <Switch label={t("plugins:enable", { name })} value={installed.enabled} onChange={setEnabled} />
				: <Button kind="secondary" label={t("plugins:examples.install")} aria-label={t("plugins:examples.installNamed", { name })} onPress={() => setEnabled(true)} />}
		>
			<AppText variant="secondary">{description}</AppText>
		</Card>
	);
}
