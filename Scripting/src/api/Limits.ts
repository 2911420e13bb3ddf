/** Limits on individual API calls. */
export const CALL_LIMITS = {
	eventBytes: 64 * 1024,
	reportBurst: 1_000,
	reportsPerSecond: 20,
	reportsPerServerEvent: 4,
	exits: 100,
	inputCharacters: 4_096,
	spans: 200,
	alertCharacters: 256,
	alertsPerMinute: 10,
	foundRooms: 100,
	nearCells: 10,
	settings: 50,
	settingCharacters: 2_000
} as const;
