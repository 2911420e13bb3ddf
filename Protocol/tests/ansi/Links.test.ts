import { expect, it } from "vitest";
import { StyledText } from "../../src/ansi/StyledText";
import { highlight, joined, linked } from "../../src/ansi/TextEdits";
import { MAX_LINKS_PER_LINE, MAX_URL_LENGTH } from "../../src/constants/Limits";
import { GA, IAC, TestStream } from "../support/TestStream";

const url = "https://example.org/map?room=1;2";
const open = (address, end = "\x1b\\") => `\x1b]8;;${address}${end}`;
const linksOf = line => line.spans().map(({ text, link }) => [text, link]);

it.each(["\x1b\\", "\x07"])("reads an OSC 8 link that ends in %j, however it is split", end => {
	const ansi = `See ${open(url, end)}the \x1b[1mmap${open("", end)} now\r\n`;
	const test = new TestStream();
	[...ansi].forEach(character => test.receive(character));
	for (const line of [test.lines[0], StyledText.parse(ansi)[0]]) {
		expect(linksOf(line)).toEqual([["See ", null], ["the ", { url }], ["map", { url }], [" now", null]]);
		expect(line.ansi()).toBe("See the \x1b[1mmap now\x1b[0m");
	}
});

it.each([
	"send:quit", "prompt:quit", "javascript:alert(1)", "file:///notes", "https://", "https://a b", "http://a\u202eb", `https://${"a".repeat(MAX_URL_LENGTH)}`
])("makes no link of %.20s", address => {
	expect(linksOf(StyledText.parse(`${open(address)}here`)[0])).toEqual([["here", null]]);
});

it("ends a link that is left open with its line or prompt", () => {
	const { lines } = new TestStream().receive(open(url), "a\nb\n", open(url), "> ", IAC, GA, "c\n");
	expect(lines.flatMap(linksOf)).toEqual([["a", { url }], ["b", null], ["> ", { url }], ["c", null]]);
});

it("limits a line's links, and counts them in its size", () => {
	const [line] = StyledText.parse(`${open(url)}a`.repeat(1000));
	expect(line.spans().filter(span => span.link)).toHaveLength(MAX_LINKS_PER_LINE);
	expect(line.size).toBe(1000 + MAX_LINKS_PER_LINE * url.length);
});

it("builds a line from pieces, whose links outlast a highlight but not a trip through text", () => {
	const command = { command: "north" };
	const line = joined([StyledText.plain("Go "), linked(StyledText.parse("\x1b[32mnorth")[0], command), StyledText.plain("!")]);
	expect(linksOf(line)).toEqual([["Go ", null], ["north", command], ["!", null]]);
	expect(linksOf(highlight(line, 0, 4, "#ff0000"))).toEqual([["Go ", null], ["n", command], ["orth", command], ["!", null]]);
	expect(StyledText.parse(line.ansi())[0].spans().map(span => span.link)).toEqual([null, null, null]);
});
