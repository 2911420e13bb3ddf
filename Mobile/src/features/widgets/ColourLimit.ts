import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { WidgetLine } from "@mud-client/scripting/types/Widget";

/** Each run of one colour is a view of its own, and about this many can be drawn in a frame. */
const RUNS_IN_SIGHT = 2000;

/** The fewest characters that a run can take: a letter and a short colour code. */
const MIN_RUN_SIZE = 4;

/** How many runs each line may have, where this many lines are in sight. */
export function runsPerLine(linesInSight: number): number {
	return Math.floor(RUNS_IN_SIGHT / Math.max(1, Math.ceil(linesInSight)));
}

/** Returns a function that strips a line's colours if it has too many runs. A line is only checked when it is read, and only once. */
export function colourLimiter(maxRuns: number): (line: WidgetLine) => WidgetLine {
	const known = new WeakMap<WidgetLine, WidgetLine>();

	function limited({ id, content }: WidgetLine): WidgetLine {
		let shown: StyledText | undefined;
		return {
			id,
			get content(): StyledText {
				shown ??= content.runs().length > maxRuns ? StyledText.plain(content.text()) : content;
				return shown;
			}
		};
	}

	return line => {
		if (line.content.size > maxRuns * MIN_RUN_SIZE && !known.has(line)) {
			known.set(line, limited(line));
		}
		return known.get(line) ?? line;
	};
}
