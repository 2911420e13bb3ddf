import { aBoolean, aLabel } from "../arguments/Checks";
import { shorten } from "../utils/Shorten";
import type { Call } from "./Call";
import { linesOf, LOOK_OPTIONS, someSpans } from "./EchoSpans";
import { CALL_LIMITS } from "./Limits";

export const ECHO_OPTIONS = { ...LOOK_OPTIONS, chat: aLabel, from: aLabel, notify: aBoolean };

export const echo: Call = (args, { script, sandbox }) => {
	const spans = args.required(1, someSpans);
	const { chat, from, notify = false, ...look } = args.options(2, ECHO_OPTIONS);
	const isLine = chat === undefined && !notify;
	const lines = linesOf(spans.map(span => ({ ...look, ...span, text: isLine ? span.text : shorten(span.text) })), sandbox);
	script.use("echoesPerEvent", lines.length);
	if (isLine) {
		lines.forEach(line => script.host.echo(line));
		return;
	}
	const texts = lines.map(line => line.text());
	if (notify) {
		script.host.notify(shorten(texts.join(" "), CALL_LIMITS.alertCharacters));
	}
	if (chat !== undefined) {
		script.host.postChat({ channel: chat, from: from ?? null, text: texts.join("\n"), ansi: lines.map(line => line.ansi()).join("\n") });
	}
};
