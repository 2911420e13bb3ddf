import type { IconName } from "@/constants/Icons";

export const TABS = [
	{ name: "Servers", icon: "servers" },
	{ name: "Session", icon: "session" },
	{ name: "Automation", icon: "automation" },
	{ name: "Plugins", icon: "plugins" },
	{ name: "Settings", icon: "settings" }
] as const satisfies readonly { name: string; icon: IconName }[];

/** The tab bar is hidden in Session, whose toolbar is at the bottom, and in editors, which are left by Save or Cancel. */
export function showsTabBar(routeName: string): boolean {
	return routeName !== "Session" && TABS.some(tab => tab.name === routeName);
}
