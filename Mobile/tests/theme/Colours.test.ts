import { expect, test } from "vitest";
import { type Colours, DARK_COLOURS, LIGHT_COLOURS } from "@/theme/Colours";

type Pairs = [inks: (keyof Colours)[], grounds: (keyof Colours)[]][];

const PAIRS: Pairs = [
	[["text", "muted", "accent", "danger", "warning", "success"], ["page", "card", "row", "dialog"]],
	[["text", "accent"], ["accentSoft", "dangerSoft", "warningSoft"]],
	[["onFill"], ["accent", "danger"]]
];

function luminance(hex: string) {
	const [red, green, blue] = [...Buffer.from(hex.slice(1), "hex")].map(byte => byte / 255).map(value => value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
	return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
}

test.each(Object.entries({ light: LIGHT_COLOURS, dark: DARK_COLOURS }))("%s text has a contrast of 4.5 on each of its grounds", (_name, colours) => {
	for (const [inks, grounds] of PAIRS) {
		for (const [ink, ground] of inks.flatMap(ink => grounds.map(ground => [ink, ground] as const))) {
			const ratio = luminance(colours[ink]) / luminance(colours[ground]);
			expect(Math.max(ratio, 1 / ratio), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);
		}
	}
});
