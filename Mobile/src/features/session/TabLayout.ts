import { TOUCH_TARGET } from "@/theme/Tokens";

export const TAB_WIDTH = { min: 116, max: 200 };
export const OVERFLOW_WIDTH = TOUCH_TARGET + 16;

/** Divides sessions between the header and its dropdown, in order. The selected one is always in the header. */
export function splitTabs<Tab>(tabs: readonly Tab[], selected: Tab, width: number): { shown: Tab[]; hidden: Tab[] } {
	const allFit = tabs.length * TAB_WIDTH.min <= width;
	const count = allFit ? tabs.length : Math.max(1, Math.floor((width - OVERFLOW_WIDTH) / TAB_WIDTH.min));
	const shown = tabs.slice(0, count);
	if (!shown.includes(selected)) {
		shown[count - 1] = selected;
	}
	return { shown, hidden: tabs.filter(tab => !shown.includes(tab)) };
}
