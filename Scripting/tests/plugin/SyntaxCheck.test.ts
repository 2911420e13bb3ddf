import { expect, it } from "vitest";
import { checkSyntax, SyntaxCheck } from "../../src/plugin/SyntaxCheck";

function checkInTurns(source: string) {
	const faults: unknown[] = [];
	const check = new SyntaxCheck(source, fault => faults.push(fault));
	let turns = 1;
	while (check.work(() => true)) {
		turns++;
	}
	return { faults, turns };
}

it.each([
	["while true do end error('x')", null],
	["\nx = = 1", { message: "unexpected symbol near '='", line: 2 }],
	["-".repeat(512 * 1024 + 1), { message: "source limit passed: more than 512 KiB", line: null }]
])("names the line, and runs nothing (%#)", (source, fault) => {
	expect(checkSyntax(source)).toEqual(fault);
	expect(checkInTurns(source).faults).toEqual([fault]);
});

it("checks a long source in many turns", () => {
	const { faults, turns } = checkInTurns(`${"x = x + 1\n".repeat(5000)}end`);
	expect(faults).toEqual([{ message: "<eof> expected near 'end'", line: 5001 }]);
	expect(turns).toBeGreaterThan(100);
});

it("keeps checks that overlap apart", () => {
	const faults = [];
	checkInTurns("x = 1");
	const slow = new SyntaxCheck(`${"x = x + 1\n".repeat(1000)}end`, fault => faults.push(fault));
	while (slow.work(() => true)) {
		expect(checkInTurns("x = 1").faults).toEqual([null]);
	}
	expect(faults).toEqual([{ message: "<eof> expected near 'end'", line: 1001 }]);
});
