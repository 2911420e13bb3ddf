import { describe, expect, it } from "vitest";
import { DEFAULT_SETTINGS, defaultGauges } from "../../src/storage/Defaults";
import { gaugeSchema } from "../../src/validation/GaugeSchema";
import { profileSchema } from "../../src/validation/ProfileSchema";
import { aliasSchema, timerSchema, triggerSchema } from "../../src/validation/RuleSchemas";
import { settingsSchema } from "../../src/validation/SettingsSchema";
import { variableSchema } from "../../src/validation/VariableSchema";

const faults = (schema, input) => Object.fromEntries(schema.safeParse(input).error?.issues.map(issue => [issue.path.join("."), issue.message]) ?? []);
const saying = text => expect.stringContaining(text);

describe("a profile", () => {
	const FORM = {
		name: " Cellar ", host: "mud.example.org", port: "23", tls: false, encoding: "utf-8", characterName: "", keepaliveSec: "60", autoReconnect: true, maxReconnectAttempts: "5"
	};

	it("turns a form's text into a record's values", () => {
		expect(profileSchema.parse({ ...FORM, password: " pass " })).toMatchObject({ name: "Cellar", port: 23, characterName: null, keepaliveSec: 60, password: " pass " });
	});

	it.each([
		[" mud.example.org ", "mud.example.org", 23],
		["mud. example. org", "mud.example.org", 23],
		["mud.example.org:4000", "mud.example.org", 4000],
		["mud.example.org 4000", "mud.example.org", 4000],
		["telnet mud.example.org 4000", "mud.example.org", 4000],
		["TELNET://mud.example.org:4000/", "mud.example.org", 4000],
		["127.0.0.1:4000", "127.0.0.1", 4000],
		["localhost", "localhost", 23],
		["münchen.example", "münchen.example", 23],
		["::1", "::1", 23],
		["2001:db8::23", "2001:db8::23", 23],
		["[::1]", "::1", 23],
		["telnet://[2001:db8::1]:4000", "2001:db8::1", 4000]
	])("understands the host %j", (pasted, host, port) => {
		expect(profileSchema.parse({ ...FORM, host: pasted })).toMatchObject({ host, port });
	});

	it("needs no port beside a host that has one", () => {
		expect(profileSchema.parse({ ...FORM, host: "localhost:4000", port: "" }).port).toBe(4000);
	});

	it.each(["", " ", "not a host", "https://example.org", "a..b", "-a.org", "999.1.1.1", "1:2:3", "a@b.org", "a:b", "a".repeat(100_000)])("refuses host %#", host => {
		expect(faults(profileSchema, { ...FORM, host })).toEqual({ host: saying("host name or an IP address") });
	});

	it.each([
		["port", ["0", "70000", "", "23.5", "0x17", "-1"], ["1", "65535"], "1 to 65535"],
		["keepaliveSec", ["9", "601", "", "-10"], ["0", "10", "600"], "10 to 600"],
		["maxReconnectAttempts", ["0", "11"], ["1", "10"], "1 to 10"]
	])("holds %s to its range", (field, refused, allowed, range) => {
		refused.forEach(value => expect(faults(profileSchema, { ...FORM, [field]: value })).toEqual({ [field]: saying(range) }));
		allowed.forEach(value => expect(faults(profileSchema, { ...FORM, [field]: value })).toEqual({}));
	});

	it("reports every fault at once", () => {
		expect(Object.keys(faults(profileSchema, { ...FORM, name: "", host: "", port: "70000" }))).toEqual(["name", "host", "port"]);
	});
});

describe("settings", () => {
	it("allow the defaults, and a number written with a thousands comma", () => {
		expect(settingsSchema.parse({ ...DEFAULT_SETTINGS, scrollbackLines: "50,000" }).scrollbackLines).toBe(50_000);
	});

	it.each([["scrollbackLines", "499"], ["scrollbackLines", "50001"], ["fontSize", "0"], ["commandSeparator", ""], ["commandSeparator", "a"], ["commandSeparator", "\\"]])(
		"refuse %s %j", (field, value) => expect(Object.keys(faults(settingsSchema, { ...DEFAULT_SETTINGS, [field]: value }))).toEqual([field])
	);
});

describe("a rule", () => {
	it("has its regex compiled, and only when it is one", () => {
		expect(Object.keys(faults(aliasSchema, { pattern: "(k", isRegex: true, body: "kill" }))).toEqual(["pattern"]);
		expect(faults(aliasSchema, { pattern: "(k", body: "kill" })).toEqual({});
	});

	it("has its script compiled, and the line named", () => {
		expect(faults(triggerSchema, { pattern: "x", action: "script", body: "x = 1\nx = = 1" })).toEqual({ body: saying("Line 2") });
	});

	it("has a colour only when it highlights", () => {
		expect(faults(triggerSchema, { pattern: "x", action: "highlight", colour: "loud" })).toEqual({ colour: saying("CSS colour") });
		expect(triggerSchema.parse({ pattern: "x", action: "highlight" }).colour).toMatch(/^#/);
		expect(triggerSchema.parse({ pattern: "x", action: "gag", colour: "loud" }).colour).toBeNull();
	});

	it("keeps the spaces of its pattern, which stands in for a missing name", () => {
		expect(triggerSchema.parse({ pattern: " hits ", action: "gag" })).toMatchObject({ name: " hits ", pattern: " hits " });
	});

	it("ticks no faster than ten times a second", () => {
		expect(faults(timerSchema, { intervalSec: "0.09", body: "look" })).toEqual({ intervalSec: saying("0.1") });
		expect(["0.1", "0,5", ".25", "0,125"].map(intervalSec => timerSchema.parse({ intervalSec, body: "look" }).intervalSec)).toEqual([0.1, 0.5, 0.25, 0.125]);
	});
});

describe("a gauge", () => {
	const [BAR] = defaultGauges("cellar");

	it("takes any CSS colour", () => {
		expect(gaugeSchema.parse({ ...BAR, colours: { ...BAR.colours, normal: "teal" } }).colours.normal).toBe("#008080");
	});

	it("can't turn critical before it warns", () => {
		expect(faults(gaugeSchema, { ...BAR, thresholds: { warnPct: "20", criticalPct: "30" } })).toEqual({ "thresholds.criticalPct": saying("20") });
	});

	it("blames only the threshold that is out of range", () => {
		expect(faults(gaugeSchema, { ...BAR, thresholds: { warnPct: "-5", criticalPct: "25" } })).toEqual({ "thresholds.warnPct": saying("0 to 100") });
	});
});

describe("a variable", () => {
	const schema = variableSchema(name => name === "taken");

	it.each([["text", " 30", " 30"], ["number", "-2.5", -2.5], ["number", "1e+21", 1e21], ["boolean", "True", true], ["table", '{"a":[1]}', { a: [1] }]])(
		"reads a %s", (type, text, value) => expect(schema.parse({ name: "v", type, value: text })).toEqual({ name: "v", value })
	);

	it.each([
		["number", "lots"], ["number", ""], ["boolean", "maybe"], ["table", "{a = 1}"], ["table", "3"], ["table", "[1e999]"],
		["table", "[".repeat(101) + "]".repeat(101)]
	])("refuses a bad %s (%#)", (type, value) => {
		expect(Object.keys(faults(schema, { name: "v", type, value }))).toEqual(["value"]);
	});

	it.each(["", "$now", "taken"])("can't be named %j", name => {
		expect(Object.keys(faults(schema, { name, type: "text", value: "" }))).toEqual(["name"]);
	});
});
