import type { GameMap } from "@mud-client/engine/map";
import type { Room } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Choice } from "@/components/Choice";
import { Input } from "@/components/Input";
import { Dialog } from "@/components/overlay/Dialog";
import { Section } from "@/components/Section";
import { SettingsRow } from "@/components/SettingsRow";
import { Stepper } from "@/components/Stepper";
import { SwitchRow } from "@/components/SwitchRow";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { confirm } from "@/stores/Prompts";
import { areaName } from "./Names";
import type { FloorChoice } from "./UseFloor";

const GRID_SIZES = { min: 24, max: 128, step: 8 };
const MAX_AREAS_SHOWN = 30;

interface AreaProps {
	areas: readonly string[];
	area: string | undefined;
	onChoose: (choice: FloorChoice) => void;
}

export function MapSettings({ map, area, onChoose, onClose }: Omit<AreaProps, "areas"> & { map: GameMap; onClose: () => void }): ReactNode {
	const { library } = useClient();
	const settings = useLive(library.settings);
	const { areas } = useLive(map.overview);

	/** `rooms` is called again after the player confirms, because a walk may have added rooms meanwhile. */
	async function clear(title: string, rooms: () => readonly Room[]): Promise<void> {
		if (await confirm({ title, message: t("map:clear.message", { count: rooms().length }), confirmLabel: t("map:clear.confirm"), destructive: true })) {
			map.delete(rooms());
			onClose();
		}
	}

	return (
		<Dialog title={t("map:settings.title")} onClose={onClose}>
			<SettingsRow label={t("map:settings.gridSize")}>
				<Stepper {...GRID_SIZES} label={t("map:settings.gridSize")} value={settings.mapGridSize} onChange={mapGridSize => library.saveSettings({ mapGridSize })} />
			</SettingsRow>
			<SwitchRow label={t("map:settings.labels")} hint={t("map:settings.labelsHint")} value={settings.mapLabels} onChange={mapLabels => library.saveSettings({ mapLabels })} />
			<SwitchRow label={t("map:settings.autoMap")} hint={t("map:settings.autoMapHint")} value={settings.autoMap} onChange={autoMap => library.saveSettings({ autoMap })} />
			{area !== undefined && (
				<>
					<AreaChoice areas={areas} area={area} onChoose={onChoose} />
					<Button kind="secondary" icon="delete" label={t("map:clear.area")} onPress={() => void clear(t("map:clear.areaQuestion", { area: areaName(area) }), () => map.roomsIn(area))} />
					<Button kind="secondary" icon="delete" label={t("map:clear.all")} onPress={() => void clear(t("map:clear.allQuestion"), () => map.rooms())} />
				</>
			)}
		</Dialog>
	);
}

function AreaChoice({ areas, area, onChoose }: AreaProps): ReactNode {
	const [search, setSearch] = useState("");
	const found = areas.filter(other => other.toLowerCase().includes(search.trim().toLowerCase())).sort();
	const options = found.slice(0, MAX_AREAS_SHOWN).map(value => ({ value, label: areaName(value) }));
	return (
		<Section title={t("map:settings.area")}>
			{areas.length > MAX_AREAS_SHOWN && <Input label={t("map:settings.findArea")} placeholder={t("map:settings.findArea")} value={search} onChangeText={setSearch} />}
			<Choice label={t("map:settings.area")} options={options} value={area ?? ""} onChange={chosen => onChoose({ area: chosen })} />
			{found.length > options.length && <AppText variant="caption">{t("map:settings.moreAreas", { count: found.length - options.length })}</AppText>}
		</Section>
	);
}
