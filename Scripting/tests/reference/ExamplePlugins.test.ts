import { expect, it } from "vitest";
import { playExamples } from "../support/ExamplesWork";
import { ENGINES, HermesProgram } from "../support/HermesProgram";

it("the examples show the same on every JS engine, the sanitiser's work included", async () => {
	const program = await HermesProgram.bundle(new URL("../support/ExamplesWork.ts", import.meta.url));
	const expected = playExamples();
	expect(expected).toMatchObject({ stamped: "07:08:11 A line.", failures: [] });
	for (const engine of ENGINES) {
		expect(await program.call(engine, "playExamples")).toEqual(expected);
	}
}, 180_000);
