import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { aBoolean, aText } from "../arguments/Checks";
import { stepsToParse } from "../plugin/Costs";
import type { Method } from "./Call";

export const TEXT_OPTIONS = { append: aBoolean };

export const setText: Method = (widget, args, { sandbox }) => {
	const text = args.required(1, aText);
	const { append = false } = args.options(2, TEXT_OPTIONS);
	sandbox.spend(stepsToParse(text));
	if (!append) {
		widget.log.clear();
	}
	if (append || text !== "") {
		widget.log.append(StyledText.parse(text));
	}
	widget.show(() => ({ kind: "text", lines: widget.log.lines(), edition: widget.log.edition, appended: append }), 0);
};
