import { z } from "zod";
import { t } from "@mud-client/locales";
import { toHex } from "@mud-client/scripting/utils/Colour";
import { nameField, refuse, textField, wholeNumberField } from "./Fields";

const variable = textField.trim().min(1, t("validation:gaugeVariable"));
const percent = wholeNumberField(0, 100);
const colour = textField.trim().refine(text => toHex(text) !== null, t("validation:colour")).transform(text => toHex(text)!);

export const gaugeSchema = z.object({
	label: nameField,
	valueVar: variable,
	maxVar: variable,
	colours: z.object({ normal: colour, warn: colour, critical: colour }),
	thresholds: z.object({ warnPct: percent, criticalPct: percent }).superRefine(({ warnPct, criticalPct }, context) => {
		refuse(context, "criticalPct", warnPct >= 0 && criticalPct > warnPct ? t("validation:criticalAboveWarn", { warnPct }) : null);
	})
});
