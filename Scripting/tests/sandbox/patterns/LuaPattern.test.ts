import fc from "fast-check";
import { expect, it } from "vitest";
import { LIMITS } from "../../../src/sandbox/Limits";
import type { LuaPattern } from "../../../src/sandbox/patterns/LuaPattern";
import { Sandbox } from "../../../src/sandbox/Sandbox";
import { toJson } from "../../../src/sandbox/values/ToJson";
import { patterns, subjects } from "../../support/ReferenceCases";
import { runIn } from "../../support/RunLua";

const compile = (source: string) => new Sandbox().pattern(source) as LuaPattern;

it.each([
	["a%", "malformed pattern (ends with '%')"],
	["[a", "malformed pattern (missing ']')"],
	["%b(", "malformed pattern (missing arguments to '%b')"],
	["%fa", "missing '[' after '%f' in pattern"],
	["(a", "unfinished capture"],
	["a)", "invalid pattern capture"],
	["(a)%2", "invalid capture index %2"],
	["()".repeat(33), "too many captures"]
])("refuses %s", (source, reason) => {
	expect(compile(source)).toBe(reason);
});

it.each([
	["^(%a+) tells you '(.*)'$", [" tells you '"]],
	["100%% colou?r", ["100% colo"]],
	["café?", ["caf"]],
	["%d+", []]
])("finds the literal that %s needs", (source, literals) => {
	expect(compile(source).literals).toEqual(literals);
});

it("gives captures as text, and positions in bytes", () => {
	expect(compile("(%S+) ()").match("Zoë waves")).toEqual(["Zoë", 6]);
	expect(compile("w%a+").match("Zoë waves")).toEqual(["waves"]);
	expect(compile("^waves").match("Zoë waves")).toBeNull();
});

it("matches as string.match does, and its literal is in every text that matches", () => {
	const sandbox = new Sandbox();
	let matchesWithLiteral = 0;
	fc.assert(fc.property(patterns, subjects, (source, text) => {
		sandbox.beginEvent(LIMITS.eventSteps);
		const pattern = sandbox.pattern(source);
		if (typeof pattern === "string") {
			return;
		}
		const captures = pattern.match(text);
		expect(toJson(runIn(sandbox, "local t = { string.match(...) } return t[1] and t", [text, source]).value) ?? null).toEqual(captures);
		if (captures !== null && pattern.literals.length > 0) {
			matchesWithLiteral++;
			expect(pattern.literals.some(literal => text.includes(literal))).toBe(true);
		}
	}), { seed: 1, numRuns: 15_000 });
	expect(matchesWithLiteral).toBeGreaterThan(300);
});

it("is stopped by the plugin's steps", () => {
	const sandbox = new Sandbox();
	sandbox.beginEvent(LIMITS.eventSteps);
	expect(sandbox.run(() => void (sandbox.pattern(".-.-.-.-.-%d") as LuaPattern).match("a".repeat(90)))?.message).toContain("step limit");
});
