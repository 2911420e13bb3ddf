import { installedExample, newExample, type Plugin } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { ExamplePlugin } from "@mud-client/scripting/reference/ExamplePlugins";
import type { ReactNode } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Switch } from "@/components/Switch";
import { useClient } from "@/hooks/UseClient";
import { updateExample } from "../library/PluginActions";

/** An example ships with the app, so unlike an import it is switched on as it is installed. */
export function ExampleCard({ example, installed }: { example: ExamplePlugin; installed: Plugin | undefined }): ReactNode {
	const client = useClient();
	const { library, plugins } = client;
	const { name, description } = example;

	// The plugin is looked up again, so that a double tap installs it once.
	function setEnabled(enabled: boolean): void {
		plugins.save({ ...installedExample(library.plugins.items.get(), name) ?? newExample(library.plugins, example), enabled });
	}

	return (
		<Card
			title={name}
			icon={installed ? "check" : "examples"}
			trailing={installed
				? <Switch label={t("plugins:enable", { name })} value={installed.enabled} onChange={setEnabled} />
				: <Button kind="secondary" label={t("plugins:examples.install")} aria-label={t("plugins:examples.installNamed", { name })} onPress={() => setEnabled(true)} />}
		>
			<AppText variant="secondary">{description}</AppText>
			{installed && installed.source !== example.source && (
				<>
					<AppText variant="caption">{t("plugins:examples.differs")}</AppText>
					<Button
						kind="secondary"
						icon="restart"
						label={t("plugins:examples.update")}
						aria-label={t("plugins:examples.updateNamed", { name })}
						onPress={() => void updateExample(client, installed, example)}
					/>
				</>
			)}
		</Card>
	);
}
