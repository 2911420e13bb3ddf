import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { sgrFor } from "@mud-client/protocol/ansi/TextEdits";
import { aBoolean, aColour, aLabel, aText } from "../arguments/Checks";
import { stepsToParse } from "../plugin/Costs";
import { toHex } from "../utils/Colour";
import { shorten } from "../utils/Shorten";
import type { Call } from "./Call";

export const ECHO_OPTIONS = { fg: aColour, bg: aColour, bold: aBoolean, chat: aLabel, from: aLabel };

const opaque = (colour: string | undefined): string | undefined => colour && toHex(colour)!;

export const echo: Call = (args, { script, sandbox }) => {
	const text = args.required(1, aText);
	const { fg, bg, bold, chat, from } = args.options(2, ECHO_OPTIONS);
	const ansi = sgrFor({ fg: opaque(fg), bg: opaque(bg), bold }) + (chat === undefined ? text : shorten(text));
	sandbox.spend(stepsToParse(ansi));
	const lines = StyledText.parse(ansi);
	script.use("echoesPerEvent", lines.length);
	if (chat === undefined) {
		lines.forEach(line => script.host.echo(line));
		return;
	}
	script.host.postChat({ channel: chat, from: from ?? null, text: lines.map(line => line.text()).join("\n"), ansi: lines.map(line => line.ansi()).join("\n") });
};
