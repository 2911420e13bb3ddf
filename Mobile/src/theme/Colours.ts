export const LIGHT_COLOURS = {
	page: "#ffffff",
	card: "#f9f9f9",
	row: "#f5f5f5",
	dialog: "#ffffff",
	line: "#e0e0e0",

	/** The border of a field or a switch, which needs more contrast than a divider. */
	outline: "#8e8e93",
	text: "#333333",
	muted: "#666666",
	accent: "#0064d2",
	accentSoft: "#e6f1ff",

	/** Text on a fill of accent or danger. */
	onFill: "#ffffff",
	danger: "#c62828",
	dangerSoft: "#fdecec",
	warning: "#8a5a00",
	warningSoft: "#fff4dc",
	success: "#1b7a37",
	codeKeyword: "#9227b0",
	codeConstant: "#a84a00",
	thumb: "#ffffff",
	scrim: "rgba(0, 0, 0, 0.4)"
};

export type Colours = typeof LIGHT_COLOURS;

export const DARK_COLOURS: Colours = {
	...LIGHT_COLOURS,
	page: "#121214",
	card: "#1e1e21",
	row: "#232326",
	dialog: "#28282c",
	line: "#38383d",
	outline: "#74747c",
	text: "#ececee",
	muted: "#a8a8b0",
	accent: "#5aa9ff",
	accentSoft: "#152c47",
	onFill: "#0b1524",
	danger: "#ff7b7b",
	dangerSoft: "#3d1c1e",
	warning: "#ffb938",
	warningSoft: "#3a2d10",
	codeKeyword: "#d9a0ff",
	codeConstant: "#ffb573",
	success: "#45d06f"
};

/** Servers choose their colours for a black background, so game text has one in both themes. */
export const GAME_COLOURS = { background: "#000000", text: "#d0d0d0", link: DARK_COLOURS.accent } as const;

/** Search matches, and the one that the player has stepped to. */
export const MARK_COLOURS = {
	match: { color: "#ffffff", backgroundColor: "#6b5400" },
	current: { color: GAME_COLOURS.background, backgroundColor: DARK_COLOURS.warning }
} as const;

/** Sets the player's commands and the app's notices apart from what the game says. */
export const ORIGIN_COLOURS = { server: GAME_COLOURS.text, plugin: GAME_COLOURS.text, input: "#e3c770", client: "#86a3c3" } as const;
