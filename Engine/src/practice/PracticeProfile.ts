import { t } from "@mud-client/locales";
import { seconds } from "@mud-client/protocol/utils/Time";
import type { Profile } from "../types/Records";

/** It is never among the saved profiles, but has gauges, variables and rooms under its id. */
export const PRACTICE_PROFILE: Profile = {
	id: "practice",
	name: t("practice:name"),
	host: "practice.invalid",
	port: 23,
	encoding: "utf-8",
	characterName: null,
	passwordRef: null,
	keepaliveSec: seconds(0),
	autoReconnect: false,
	maxReconnectAttempts: 1,
	lastConnectedAt: null
};
