import { z } from "zod";
import { t } from "@mud-client/locales";
import { textField } from "./Fields";

export const MAX_LOGIN_STEPS = 20;
const MAX_STEP_LENGTH = 200;

const lineField = textField.max(MAX_STEP_LENGTH, t("validation:tooLong", { max: MAX_STEP_LENGTH })).regex(/^[^\r\n]*$/, t("validation:oneLine"));

export const loginStepSchema = z.strictObject({
	expect: lineField.trim().min(1, t("validation:loginStep.expect")),
	send: lineField.refine(send => !/\$\{(?!(name|password)\})/.test(send), t("validation:loginStep.placeholder"))
}, { error: t("validation:file.object") });
