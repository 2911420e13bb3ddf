import { t } from "@mud-client/locales";
import { unsavedProfile } from "../client/UnsavedProfile";
import type { Profile } from "../types/Records";

/** It is never among the saved profiles, but has gauges, variables and rooms under its id. */
export const PRACTICE_PROFILE: Profile = {
	...unsavedProfile({ name: t("practice:name"), host: "practice.invalid", port: 23, encoding: "utf-8" }),
	id: "practice"
};
