import { EXAMPLE_PLUGINS } from "../../src/reference/ExamplePlugins";
import { toPlainHtml } from "../../src/html/plain/PlainHtml";
import { FakeHost } from "./FakeHost";

/** Runs every bundled example on a few events, and returns what they show. It runs on Hermes too. */
export function playExamples() {
	const host = new FakeHost();
	EXAMPLE_PLUGINS.forEach(example => host.run(example.source));
	host.message("$vitals", { hp: 3, maxhp: 10 });
	host.message("$room", { id: "1", name: "Café <&>", area: "Town", exits: { north: "2" } });
	host.message("$chat", { channel: "say", from: "Ann", text: "hi", ansi: "\x1b[31mhi" });
	host.line("tick 9", "input");
	host.wait(2);
	const widgets = Array.from(host.widgets.values(), widget => {
		const content = widget.content();
		if (content.kind === "text") {
			return content.lines.map(line => line.content.spans());
		}
		return content.kind === "html" ? [content.html, toPlainHtml(content.html)] : content;
	});
	return { widgets, stamped: host.line("A line.").shown, failures: host.failures };
}
