import { describe, expect, it } from "vitest";
import { DIFFERENCES, REMOVED_FILES } from "../support/FengariDifferences";
import { FENGARI_FILES, testsIn } from "../support/FengariSuite";

const REASONS = new Map(Object.entries(DIFFERENCES).flatMap(([reason, names]) => names.map(name => [name, reason] as const)));

/** These share their names with differing tests in lvm.test.js, but don't depend on a table's order. */
const AGREEING = ["lexparse.test.js SETLIST", "lexparse.test.js Variable SETLIST"];

const files = FENGARI_FILES.filter(file => !REMOVED_FILES.includes(file)).map(file => ({ file, tests: testsIn(file) }));

describe.each(files.filter(({ tests }) => tests.length > 0))("fengari's $file", ({ file, tests }) => {
	for (const { name, run } of tests) {
		const reason = AGREEING.includes(`${file} ${name}`) ? undefined : REASONS.get(name);
		it(reason === undefined ? name : `${name} differs: ${reason}`, reason === undefined ? run : () => expect(run).toThrow());
	}
});

it("lists only differences that fengari has a test for", () => {
	const names = new Set(files.flatMap(({ tests }) => tests.map(test => test.name)));
	expect(names.size).toBeGreaterThan(500);
	expect([...REASONS.keys()].filter(name => !names.has(name))).toEqual([]);
});
