import { expect, it } from "vitest";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { colourLimiter, runsPerLine } from "@/features/widgets/ColourLimit";

const lineOf = pairs => ({ id: 1, content: StyledText.parse("\x1b[31ma\x1b[32mb".repeat(pairs))[0] });

it("keeps a line's colours up to its share, and its text beyond", () => {
	const limit = colourLimiter(runsPerLine(20));
	const [modest, gaudy] = [lineOf(50), lineOf(51)];
	expect(limit(modest).content).toBe(modest.content);
	expect(limit(gaudy).content.runs().map(run => run.text)).toEqual(["ab".repeat(51)]);
	expect(limit(gaudy)).toBe(limit(gaudy));
});
