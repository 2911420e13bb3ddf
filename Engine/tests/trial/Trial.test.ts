import { describe, expect, it } from "vitest";
import { feedFor, parseFeed } from "../../src/trial/Feed";
import { runTrial } from "../../src/trial/Trial";

const pace = { now: () => 1_700_000_000_000, after: () => () => undefined };
const trial = (source, feed) => runTrial({ name: "Test", source, feed, pace });
const printed = ({ events }) => events.filter(event => event.type === "print").map(event => event.text);

describe("a trial", () => {
	it("plays every kind of step", async () => {
		const source = `
			local start = getVar("$now")
			local w = widget{ id = "w", kind = "canvas", height = 40, onTap = function(tap) print(tap.id, tap.x, tap.y) end }
			w:draw{ { shape = "rect", id = "go", x = 0, y = 0, w = "50%", h = "100%" } }
			onLine(function(text, line) print(text, line.prompt, line.spans[1].fg ~= nil) end)
			onLine({ source = "input" }, function(text) print("typed " .. text) end)
			onGMCP("$vitals", function(v) print(v.hp) end)
			onGMCP("$connect", function() print("in") end)
			onGMCP("$disconnect", function() print("out") end)
			timer(2, function() print(getVar("$now") - start) end, { repeating = true })`;
		const feed = "\\e[31mred\r\n@@home\r\n@prompt 20hp>\n@gmcp Char.Vitals {\"hp\":30}\n@input k rat\n@wait 5\n@tap w go\n@disconnect\n@wait 9\n@connect\n@gmcp Char.Vitals {\"hp\":1}\n";
		expect(printed(await trial(source, feed)))
			.toEqual(["in", "red\tfalse\ttrue", "@home\tfalse\ttrue", "20hp>\ttrue\ttrue", "30", "typed k rat", "2", "4", "go\t90\t20", "out", "in", "1"]);
	});

	it("plays on after a failure", async () => {
		const { failure, session } = await trial(`onLine(function() error("x") end)`, "one\ntwo");
		expect(failure).toMatchObject({ message: "x" });
		expect(session.output.get().slice(-2).map(line => line.content.text())).toEqual(["one", "two"]);
	});

	it.each([
		[`onLine(function() error("x") end)`, "\\e[1m@a \\\\e"],
		[`onLine(function() error("x") end)`, "@prompt 9hp>"],
		[`onLine({ source = "input" }, function() error("x") end)`, "@input look"],
		[`onGMCP("A", function() error("x") end)`, "@gmcp A.B {\"c\":[1]}"],
		[`onGMCP("$vitals", function() error("x") end)`, "@gmcp Char.Vitals {\"hp\":\"1\",\"mp\":\"2\"}"],
		[`onGMCP("$room", function() error("x") end)`, "@gmcp Room.Info {\"num\":1,\"name\":\"A\",\"exits\":{\"n\":2,\"s\":-1}}"],
		[`onGMCP("$chat", function() error("x") end)`, "@gmcp Comm.Channel {\"chan\":\"say\",\"player\":\"Eve\",\"msg\":\"hi\"}"],
		[`onGMCP("$disconnect", function() error("x") end)`, "@disconnect"],
		[`timer(3, function() error("x") end)`, "@wait 9"],
		[`widget{ id = "w", kind = "html", onTap = function() error("x") end }`, "@tap w heal"]
	])("replays the failure of %s", async (source, feed) => {
		const { failure } = await trial(source, feed);
		expect(failure.message).toBe("x");
		expect((await trial(source, feedFor(failure.event))).failure).toEqual(failure);
	});

	it.each(["@wiat 5", "@wait soon", "@wait -1", "@wait 1e9", "@gmcp", "@tap"])("names the line of %j", step => {
		expect(() => parseFeed(`fine\n${step}`)).toThrow(/^Feed line 2: /);
	});
});
