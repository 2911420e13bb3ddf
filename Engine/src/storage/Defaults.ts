import { t } from "@mud-client/locales";
import { seconds } from "@mud-client/protocol/utils/Time";
import type { GaugeBar, Settings } from "../types/Records";
import { newId } from "./Ids";

export const DEFAULT_SETTINGS: Settings = {
	fontSize: 14,
	fitText: true,
	scrollbackLines: 5000,
	localEcho: true,
	commandSeparator: ";",
	defaultKeepaliveSec: seconds(60),
	keepScreenAwake: true,
	stayConnected: true,
	plainHtmlWidgets: false,
	autoMap: true,
	mapGridSize: 88,
	mapLabels: true
};

export const DEFAULT_HIGHLIGHT = "#ffd54f";

export const DEFAULT_GAUGE_STYLE: Pick<GaugeBar, "colours" | "thresholds"> = {
	colours: { normal: "#2e7d32", warn: "#a35f00", critical: "#c62828" },
	thresholds: { warnPct: 50, criticalPct: 25 }
};

const VITAL_COLOURS = [["hp", DEFAULT_GAUGE_STYLE.colours.normal], ["mana", "#1565c0"], ["moves", "#00796b"]] as const;

export function defaultGauges(profileId: string): GaugeBar[] {
	return VITAL_COLOURS.map(([vital, normal], priority) => ({
		id: newId(),
		profileId,
		label: t(`gauges:defaults.${vital}`),
		valueVar: vital,
		maxVar: `max${vital}`,
		colours: { ...DEFAULT_GAUGE_STYLE.colours, normal },
		thresholds: DEFAULT_GAUGE_STYLE.thresholds,
		priority
	}));
}
