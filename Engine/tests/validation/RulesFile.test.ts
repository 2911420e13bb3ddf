import { describe, expect, it } from "vitest";
import { parseRulesFile } from "../../src/validation/RulesFile";
import { anAlias, aTimer, aTrigger } from "../support/SampleRecords";

const GAG = { pattern: "^You are hungry", action: "gag" };

describe("a rules file", () => {
	it("may have a byte order mark and CRLF, and leave lists out", () => {
		const { triggers, aliases, timers } = parseRulesFile(`\ufeff{\r\n"triggers": [${JSON.stringify(GAG)}, ${JSON.stringify(GAG)}]\r\n}\r\n`);
		expect(triggers).toMatchObject([0, 1].map(priority => ({ ...GAG, priority, enabled: true, isRegex: false, profileId: null })));
		expect([aliases, timers]).toEqual([[], []]);
	});

	it("takes whole records, as global rules with ids of their own", () => {
		const rules = parseRulesFile(JSON.stringify({
			triggers: [aTrigger({ priority: -5, profileId: "cellar" }), aTrigger({ enabled: false })],
			aliases: [anAlias()],
			timers: [aTimer()]
		}));
		expect(rules.triggers).toMatchObject([{ priority: -5, profileId: null }, { enabled: false }]);
		expect(rules.triggers[0].id).not.toBe(rules.triggers[1].id);
		expect(rules.aliases).toEqual([anAlias({ id: expect.any(String), action: "send" })]);
		expect(rules.timers).toEqual([aTimer({ id: expect.any(String), action: "send" })]);
	});

	it.each([
		["", /^not valid JSON: /],
		['{\n"triggers": [\n,]}', /^not valid JSON: [^\n]+$/],
		[[], /^expected an object with the lists/],
		[{ trigers: [] }, /^unknown field "trigers"$/],
		[{ triggers: {} }, /^"triggers": Must be a list/],
		[{ triggers: [GAG, null] }, /^trigger 2: expected an object$/],
		[{ triggers: [{ patern: "x", action: "gag" }] }, /^trigger 1: unknown field "patern"$/],
		[{ triggers: [{ pattern: "x" }] }, /^trigger 1: "action" is missing.*send, script, highlight, replace, gag, chat/],
		[{ triggers: [{ ...GAG, isRegex: "yes" }] }, /^trigger 1: "isRegex": Must be true or false/],
		[{ triggers: [{ ...GAG, priority: 1.5 }] }, /^trigger 1: "priority": Must be a whole number/],
		[{ triggers: [{ ...GAG, pattern: "(\n", isRegex: true }] }, /^trigger 1: "pattern": [^\n]+$/],
		[{ aliases: [{ pattern: "k" }] }, /^alias 1: "body" is missing/],
		[{ timers: [{ intervalSec: 0.01, body: "look" }] }, /^timer 1: "intervalSec": .*0\.1/]
	])("names the fault in %j", (file, message) => {
		expect(() => parseRulesFile(typeof file === "string" ? file : JSON.stringify(file))).toThrow(message);
	});
});
