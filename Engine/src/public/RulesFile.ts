// The command's file of rules. It is apart so that only a session that has one loads Zod.
export { parseRulesFile } from "../validation/RulesFile";
