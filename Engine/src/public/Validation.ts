// The rules for each form. They load Zod.
export { reviewRules } from "../client/RuleReview";
export { roomSchema } from "../mapper/RoomSchema";
export { splitAddress } from "../validation/Address";
export { decimalFault, nameField } from "../validation/Fields";
export { gaugeSchema } from "../validation/GaugeSchema";
export { keyName } from "../validation/KeyNames";
export { MAX_LOGIN_STEPS } from "../validation/LoginStepsSchema";
export { type ProfileForm, profileSchema } from "../validation/ProfileSchema";
export { ruleFault } from "../validation/RuleFault";
export { aliasSchema, buttonSchema, timerSchema, triggerSchema } from "../validation/RuleSchemas";
export { FONT_SIZES, settingsSchema } from "../validation/SettingsSchema";
export { isTelnetLink, readTelnetLink } from "../validation/TelnetLink";
export { VARIABLE_TYPES, type VariableForm, variableForm, variableSchema } from "../validation/VariableSchema";
