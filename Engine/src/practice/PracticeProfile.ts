import { t } from "@mud-client/locales";
import { unsavedProfile } from "../storage/UnsavedProfile";
import type { Profile } from "../types/Records";

/** The practice world's profile. It is never saved, but its gauges, variables and rooms are stored under its id. */
export const PRACTICE_PROFILE: Profile = {
	...unsavedProfile({ name: t("practice:name"), host: "practice.invalid", port: 23, encoding: "utf-8" }),
	id: "practice"
};
