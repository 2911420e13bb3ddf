import type { GaugeReading } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";

const rounded = (amount: number): number => Number(amount.toFixed(2));

/** A bar reads 0% only when it is empty, and 100% only when it is full. */
const wholePercent = (percent: number): number => percent > 0 && percent < 100 ? Math.min(99, Math.max(1, Math.round(percent))) : percent;

/** What a gauge shows on its bar and beside its label, and what a screen reader says. */
export function gaugeWords({ value, max, percent, level }: GaugeReading): { amount: string; percent: string; spoken: string } {
	if (value === null || max === null || percent === null) {
		return { amount: t("gauges:unknown"), percent: "", spoken: t("gauges:spoken.unknown") };
	}
	const figures = { value: rounded(value), max: rounded(max), percent: wholePercent(percent) };
	return { amount: t("gauges:amount", figures), percent: t("gauges:percent", figures), spoken: t(`gauges:spoken.${level}`, figures) };
}
