import { execFileSync } from "node:child_process";
import { describe, expect, it } from "vitest";
import { ENGINES, HermesProgram } from "../support/HermesProgram";
import { REFERENCE_CASES } from "../support/ReferenceCases";

/** Gives one line for each case: its results with their exact types, or its error. */
const REPORT = String.raw`
local function show(value)
	if type(value) == "number" then
		return value ~= value and "nan" or (math.type(value) == "float" and "float %.17g" or "integer %d"):format(value)
	elseif type(value) == "string" then
		return '"' .. value:gsub("[^ -~]", function(c) return "\\" .. c:byte() end) .. '"'
	end
	return type(value) == "boolean" and tostring(value) or type(value)
end
local lines = {}
for index, source in ipairs(CASES) do
	local results = table.pack(pcall(assert(load(source, "=case"))))
	for i = 1, results.n do results[i] = show(results[i]) end
	lines[index] = table.concat(results, ", ")
end
return table.concat(lines, "\n")
`;

const CASES_IN_A_RUN = 1_700;

function programFor(cases: readonly string[]): string {
	return `local CASES = {\n${cases.map(source => `[==[${source}]==]`).join(",\n")} }\n${REPORT}`;
}

const batches = Array.from(
	{ length: Math.ceil(REFERENCE_CASES.length / CASES_IN_A_RUN) },
	(_, index) => REFERENCE_CASES.slice(index * CASES_IN_A_RUN, (index + 1) * CASES_IN_A_RUN)
);
const program = await HermesProgram.bundle(new URL("../support/RunLua.ts", import.meta.url));

describe.each(ENGINES)("on %s", engine => {
	it.each(batches.map((cases, index) => ({ cases, index })))("agrees with lua5.3 on batch $index", async ({ cases }) => {
		const source = programFor(cases);
		const expected = execFileSync("lua5.3", ["-"], { input: `io.write((function() ${source} end)())`, encoding: "utf8" }).split("\n");
		const actual = (await program.call<string>(engine, "valueOfLongRun", source)).split("\n");

		expect(expected).toHaveLength(cases.length);
		const differences = cases.flatMap((text, index) => actual[index] === expected[index] ? [] : [`${text}\n ours: ${actual[index]}\n Lua's: ${expected[index]}`]);
		expect(differences).toEqual([]);
	});
});
