import { t } from "@mud-client/locales";
import { CLIENT_PREFIX } from "@mud-client/scripting/api/ClientValues";
import { MAX_NAME_LENGTH } from "@mud-client/scripting/arguments/Checks";

/** Why a variable can't have this name, or null if it can. The form and `#set` follow the same rule as `setVar`. */
export function variableNameFault(name: string): string | null {
	if (name === "" || name.length > MAX_NAME_LENGTH) {
		return t("validation:name", { max: MAX_NAME_LENGTH });
	}
	return name.startsWith(CLIENT_PREFIX) ? t("validation:variable.reserved") : null;
}
