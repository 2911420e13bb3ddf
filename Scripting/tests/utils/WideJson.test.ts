import fc from "fast-check";
import { expect, it, vi } from "vitest";
import { jsonText, notingText } from "../../src/utils/WideJson";
import { FakeHost } from "../support/FakeHost";

it("serialises in slices as JSON.stringify does at once", () => {
	fc.assert(fc.property(fc.array(fc.jsonValue({ stringUnit: "binary" })), values => {
		const table = JSON.parse(JSON.stringify(values));
		const expected = JSON.stringify(table);
		Array.from(notingText(table, () => true));

		// The noted text is what is given, and the table is not read again.
		table.push("later");
		expect(jsonText(table)).toBe(expected);
	}), { seed: 3, numRuns: 200 });
});

it("lets a wide table be stored, read back and serialised without listing its keys", () => {
	const host = new FakeHost();
	host.timeIsUp = () => true;
	const listings = [vi.spyOn(Object, "keys"), vi.spyOn(JSON, "stringify")];
	host.run(`
		local wide = { ["7"] = "text", __proto__ = 1 }
		for i = 1, 25000 do wide["k" .. i] = i end
		wide[7] = "number"
		setVar("t", { wide = wide })
		local copy, count = getVar("t").wide, 0
		for _ in pairs(copy) do count = count + 1 end
		print(count, copy["7"], copy.k25000)`);
	const stored = host.getVariable("t", "profile");
	const text = jsonText(stored);
	const [listed, serialised] = listings.map(spy => spy.mock.calls.map(([subject]) => subject));
	vi.restoreAllMocks();
	expect(host.printed).toEqual(["25002\tnumber\t25000"]);
	expect([listed.includes(stored.wide), serialised.includes(stored), serialised.includes(stored.wide)]).toEqual([false, false, false]);
	expect(JSON.parse(text)).toEqual(stored);
});
