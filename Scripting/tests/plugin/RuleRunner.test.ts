import { describe, expect, it } from "vitest";
import { RuleRunner } from "../../src/plugin/RuleRunner";
import { burn, FakeHost } from "../support/FakeHost";
import { FakeLine } from "../support/FakeLine";

function setUp(...sources: string[]) {
	const scripts = new RuleRunner();
	const triggers = sources.map(source => ({ source, host: new FakeHost() }));
	const hit = (index: number, text = "line", captures: string[] = []) => scripts.run(triggers[index]!, new FakeLine(text), captures);
	return { scripts, triggers, hit, hosts: triggers.map(trigger => trigger.host) };
}

describe("RuleRunner", () => {
	it("sets text and captures, and a timer keeps its own", () => {
		const { hit, hosts } = setUp("timer(1, function() print(text, captures[1]) end)");
		hit(0, "first", ["a"]);
		hit(0, "second", ["b"]);
		hosts[0]!.wait(1);
		expect(hosts[0]!.printed).toEqual(["first\ta", "second\tb"]);
	});

	it("lets a body hide or change its line", () => {
		const { scripts, triggers } = setUp("return {replace = text .. '!', gag = true}");
		const line = new FakeLine("a");
		scripts.run(triggers[0]!, line, []);
		expect(line).toMatchObject({ text: "a!", gagged: true });
	});

	it("shares globals, and fails only the script that erred", () => {
		const { hit, hosts } = setUp("count = (count or 0) + 1 timer(9, print) print(count)", "timer(9, print)\nerror('x')", "x = = 1");
		[0, 1, 2, 0].forEach(index => hit(index));
		expect(hosts.map(host => [host.registered, host.failure?.line])).toEqual([[2, undefined], [0, 2], [0, 1]]);
		expect(hosts[0]!.printed).toEqual(["1", "2"]);
	});

	it("keeps scripts with the same body apart", () => {
		const { hit, hosts } = setUp("print(text) assert(text ~= 'bad')", "print(text) assert(text ~= 'bad')");
		hit(0, "a");
		hit(1, "bad");
		hit(0, "b");
		expect(hosts.map(host => [host.printed, host.failures.length])).toEqual([[["a", "b"], 0], [["bad"], 1]]);
	});

	it("gives each script on a line a budget of its own", () => {
		const { scripts, triggers, hosts } = setUp(burn(900_000), burn(900_000));
		const line = new FakeLine("a");
		triggers.forEach(trigger => scripts.run(trigger, line, []));
		expect(hosts.flatMap(host => host.failures)).toEqual([]);
	});

	it("starts afresh after a limit is passed", () => {
		const { hit, hosts } = setUp("print(seen) seen = true timer(9, print)", "while true do end");
		[0, 1, 0].forEach(index => hit(index));
		expect(hosts.map(host => [host.registered, host.failures.length])).toEqual([[1, 0], [0, 1]]);
		expect(hosts[0]!.printed).toEqual(["nil", "nil"]);
	});

	it("removes what a forgotten script registered, even while it runs", () => {
		const { scripts, triggers, hit, hosts } = setUp("timer(9, print) echo('x') timer(9, print) widget{id = 'w', kind = 'text'}", "timer(9, print)");
		hosts[0]!.echo = () => scripts.forget(triggers[0]!);
		hit(0);
		hit(1);
		expect(hosts.map(host => host.registered)).toEqual([0, 1]);
		scripts.stop();
		expect(hosts[1]!.registered).toBe(0);
	});
});
