import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { aBoolean, aText } from "../arguments/Checks";
import { stepsToParse } from "../plugin/Costs";
import type { Method } from "./Call";
import { inPieces } from "./Pieces";

export const TEXT_OPTIONS = { append: aBoolean };

export const setText: Method = function* (widget, args, { sandbox }) {
	const text = args.required(1, aText);
	const { append = false } = args.options(2, TEXT_OPTIONS);
	const parser = StyledText.parser();
	yield* inPieces(text, piece => {
		sandbox.spend(stepsToParse(piece));
		parser.write(piece);
	});
	if (!append) {
		widget.log.clear();
	}
	if (append || text !== "") {
		widget.log.append(parser.end());
	}
	widget.show(() => ({ kind: "text", lines: widget.log.lines(), edition: widget.log.edition, appended: append }), 0);
};
