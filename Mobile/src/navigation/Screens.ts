import { AUTOMATION_SCREENS } from "@/features/automation/Screens";
import { CHAT_SCREENS } from "@/features/chat/Screens";
import { GAUGES_SCREENS } from "@/features/gauges/Screens";
import { MAP_SCREENS } from "@/features/map/Screens";
import { PLUGIN_SCREENS } from "@/features/plugins/Screens";
import { PROFILE_SCREENS } from "@/features/profiles/Screens";
import { SessionScreen } from "@/features/session/SessionScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";
import type { AppRoutes } from "./Routes";

const DARK_SCREENS = { Session: SessionScreen, ...GAUGES_SCREENS, ...CHAT_SCREENS, ...MAP_SCREENS };

/** The first is the start screen. */
export const SCREENS = {
	...PROFILE_SCREENS,
	...AUTOMATION_SCREENS,
	...PLUGIN_SCREENS,
	...DARK_SCREENS,
	Settings: SettingsScreen
} satisfies Record<keyof AppRoutes, unknown>;

const OPENED_FROM: Partial<Record<string, object>> = { Automation: AUTOMATION_SCREENS, Plugins: PLUGIN_SCREENS };

/**
 * Whether a screen stays mounted under another. A list stays mounted under its own editors, to keep its scroll position.
 * Any other screen is unmounted.
 */
export function waitsUnder(routeName: string, shownName: string): boolean {
	return shownName in (OPENED_FROM[routeName] ?? {});
}

export function isAlwaysDark(routeName: string): boolean {
	return routeName in DARK_SCREENS;
}
