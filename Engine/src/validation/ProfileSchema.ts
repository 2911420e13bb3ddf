import { z } from "zod";
import { t } from "@mud-client/locales";
import { HIGHEST_PORT } from "@mud-client/protocol/constants/Telnet";
import { ENCODINGS } from "@mud-client/protocol/types/Encoding";
import { needsName } from "../login/LoginScript";
import { isHost, splitAddress } from "./Address";
import { keepaliveField, nameField, optionalNameField, switchField, textField, wholeNumberField } from "./Fields";
import { loginStepSchema, MAX_LOGIN_STEPS } from "./LoginStepsSchema";

const MAX_RECONNECT_ATTEMPTS = 10;

const fields = z.object({
	name: nameField,
	host: textField.refine(isHost, t("validation:host")),
	port: wholeNumberField(1, HIGHEST_PORT),
	tls: switchField,
	encoding: z.enum(ENCODINGS),
	characterName: optionalNameField.transform(name => name || null),
	password: textField.regex(/^[^\r\n]*$/, t("validation:oneLine")).optional(),
	loginSteps: z.array(loginStepSchema).max(MAX_LOGIN_STEPS).optional(),
	usesSeparator: switchField.optional(),
	keepaliveSec: keepaliveField,
	autoReconnect: switchField,
	maxReconnectAttempts: wholeNumberField(1, MAX_RECONNECT_ATTEMPTS)
}).refine(({ characterName, loginSteps = [] }) => characterName !== null || !needsName(loginSteps), { path: ["characterName"], error: t("validation:loginStep.name") });

export type ProfileForm = z.input<typeof fields>;

/** A port pasted with the host takes the place of the port field. */
export const profileSchema = z.custom<ProfileForm>()
	.transform((form): ProfileForm => {
		const { host, port } = splitAddress(form.host);
		return { ...form, host, port: port ?? form.port };
	})
	.pipe(fields);
