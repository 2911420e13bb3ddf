import { type Json, toNumber } from "@mud-client/protocol/types/Json";
import type { GaugeBar } from "../types/Records";
import { readWhole } from "../utils/Numbers";

export interface GaugeReading {
	readonly bar: GaugeBar;
	readonly value: number | null;
	readonly max: number | null;

	/** From 0 to 100, or null until both values exist and the maximum is above 0. */
	readonly percent: number | null;
	readonly level: "normal" | "warn" | "critical";
}

function levelOf(percent: number | null, { warnPct, criticalPct }: GaugeBar["thresholds"]): GaugeReading["level"] {
	if (percent === null || percent > Math.max(warnPct, criticalPct)) {
		return "normal";
	}
	return percent <= criticalPct ? "critical" : "warn";
}

/** A gauge's source is a number or a variable, and players write a variable as `maxhp` or as `${maxhp}`. */
function variableOf(source: string): string {
	return /^\$\{(.+)\}$/.exec(source)?.[1] ?? source;
}

export function readGauge(bar: GaugeBar, variable: (name: string) => Json | undefined): GaugeReading {
	const read = (source: string): number | null => toNumber(variable(variableOf(source))) ?? (Number.isFinite(readWhole(source)) ? readWhole(source) : null);
	const value = read(bar.valueVar);
	const max = read(bar.maxVar);
	const percent = value === null || max === null || max <= 0 ? null : Math.min(100, Math.max(0, 100 * value / max));
	return { bar, value, max, percent, level: levelOf(percent, bar.thresholds) };
}

/**
 * The MSDP or GMCP message that would carry a gauge's variable, judging by its name.
 * For example, `HEALTH` gives `MSDP.HEALTH`, and `Char.Vitals.hp` gives `Char.Vitals`.
 */
export function messageCarrying(source: string): string | null {
	const variable = variableOf(source);
	if (/^[A-Z][A-Z\d_]+$/.test(variable)) {
		return `MSDP.${variable}`;
	}
	return /^[a-z].*\./i.test(variable) ? variable.slice(0, variable.lastIndexOf(".")) : null;
}
