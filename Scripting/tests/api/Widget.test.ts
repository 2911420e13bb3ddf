import { describe, expect, it } from "vitest";
import { errorOf, FakeHost, start } from "../support/FakeHost";

const CANVAS = `local w = widget{id = "w", kind = "canvas"}`;
const TEXT = `local w = widget{id = "w", kind = "text"}`;
const HTML = `local w = widget{id = "w", kind = "html"}`;

function linesOf(host: FakeHost) {
	const content = host.content("w");
	return content?.kind === "text" ? content.lines.map(line => line.content.text()) : null;
}

describe("widget", () => {
	it("needs only an id and a kind", () => {
		const host = start(`${CANVAS} print(w:size())`);
		expect(host.widgets.get("w")).toMatchObject({ title: "w", dock: "top", height: 120, tappable: false });
		expect(host.printed).toEqual(["360\t120"]);
	});

	it("returns the widget that has the id, with the options that are given changed", () => {
		const host = start(`${TEXT} w:setText("kept") print(w == widget{id = "w", kind = "text", dock = "side"}, w == widget{id = "w"})`);
		expect(host.printed).toEqual(["true\ttrue"]);
		expect([host.widgets.get("w")?.dock, linesOf(host)]).toEqual(["side", ["kept"]]);
	});

	it("frees the id on removal, and ignores the old handle", () => {
		const host = start(`${TEXT} w:remove() widget{id = "w", kind = "canvas"} w:setText("late") w:remove()`);
		expect([host.content("w")?.kind, host.failure]).toEqual(["canvas", undefined]);
	});

	it("takes an overlay's width and a text's columns and size, within their ranges", () => {
		const host = start(`print(widget{id = "w", kind = "text", dock = "overlay", width = 1e9, height = 40, wrap = false, fontSize = 2}:size())`);
		expect(host.widgets.get("w")).toMatchObject({ dock: "overlay", width: 2000, wrap: false, fontSize: 6 });
		expect(host.printed).toEqual(["2000\t40"]);
	});

	it.each([
		[`kind = "canvas", wrap = false`, "option 'wrap' needs a widget of kind 'text', and this one is 'canvas'"],
		[`kind = "text", fontSize = 0 / 0`, "option 'fontSize': a number above 0 expected"],
		[`kind = "text", width = "wide"`, "option 'width': number expected, got string"]
	])("refuses %s", (options, reason) => {
		expect(start(`widget{id = "w", ${options}}`).failure?.message).toContain(reason);
	});

	it("reports holds and swipes, and names the one that failed", () => {
		const host = start(`widget{id = "w", kind = "canvas", onHold = function(tap) print(tap.id, tap.x) end, onSwipe = function(tap, way) error(way .. tap.y) end}`);
		const widget = host.widgets.get("w")!;
		widget.hold({ id: "go", x: 1, y: 2 });
		widget.swipe({ id: null, x: 1, y: 2 }, "up");
		expect(host.printed).toEqual(["go\t1"]);
		expect(host.failures).toMatchObject([{ message: "up2", event: { kind: "swipe", widgetId: "w", direction: "up" } }]);
	});

	it("reports taps and sizes, each as an event", () => {
		const host = start(`
			local w
			w = widget{id = "w", kind = "canvas", onTap = function(tap) print(tap.id, tap.x, tap.y) assert(tap.id) end, onResize = function(...) print(..., w:size()) end}`);
		const widget = host.widgets.get("w")!;
		widget.resize({ width: 360, height: 120 });
		widget.resize({ width: 360, height: 120 });
		widget.tap({ id: "go", x: 1, y: 2.5 });
		widget.tap({ id: null, x: 0, y: 0 });
		widget.tap({ id: "late", x: 0, y: 0 });
		expect(host.printed).toEqual(["360\t360\t120", "go\t1\t2.5", "nil\t0\t0"]);
		expect(host.failures).toMatchObject([{ event: { kind: "tap", widgetId: "w", targetId: null } }]);
	});

	it.each([
		["grows", `widget{id = "w", height = height + 1}`],
		["makes itself anew", `widget{id = "w"}:remove() make(height + 1)`]
	])("ends the loop of an onResize that %s, even if the host resizes at once", (_name, reaction) => {
		const host = new FakeHost();
		const record = host.widgetChanged.bind(host);
		host.widgetChanged = widget => {
			record(widget);
			widget.resize({ width: 360, height: widget.height });
		};
		host.run(`function make(h) widget{id = "w", kind = "text", height = h, onResize = function(_, height) print(height) ${reaction} end} end make(10) print("made")`);
		expect([host.printed, host.failure]).toEqual([["made", "10", "11", "12"], undefined]);
	});

	it.each([
		["widget()", "bad argument #1 to 'widget' (table expected, got no value)"],
		["widget{kind = 'text'}", "bad argument #1 to 'widget' (option 'id': string expected, got nil)"],
		["widget{id = 'w'}", "bad argument #1 to 'widget' (option 'kind': string expected, got nil)"],
		["widget{id = 'w', kind = 'canvs'}", "bad argument #1 to 'widget' (option 'kind': unknown kind 'canvs', did you mean 'canvas'?)"],
		["widget{id = 'w', kind = 'text', ontap = print}", "bad argument #1 to 'widget' (unknown option 'ontap', did you mean 'onTap'?)"],
		["widget{id = 'w', kind = 'text', hieght = 1}", "bad argument #1 to 'widget' (unknown option 'hieght', did you mean 'height'?)"],
		["widget{id = 'w', kind = 'text', height = 0 / 0}", "bad argument #1 to 'widget' (option 'height': a number above 0 expected)"],
		[`${TEXT} widget{id = 'w', kind = 'html'}`, "bad argument #1 to 'widget' (the widget 'w' is of kind 'text': remove it first)"],
		[`${TEXT} w:draw{}`, "'draw' needs a widget of kind 'canvas', and this one is 'text': use 'setText'"],
		[`${CANVAS} w.draw{}`, "calling 'draw' on bad self (write w:draw(...), with a colon)"],
		["for i = 1, 9 do pcall(widget, {id = 'w' .. i, kind = 'text'}) end", "widget limit passed: more than 8 widgets (line 1)"]
	])("%s raises", (source, message) => {
		expect(errorOf(source)).toBe(message);
	});

	it("counts what a plugin hangs on a handle as its memory", () => {
		expect(errorOf(`widget{id = "w", kind = "text"} for i = 1, 20 do widget{id = "w"}[i] = ("x"):rep(1e6) .. i end`)).toMatch(/^memory limit/);
	});
});

describe("w:draw", () => {
	it("replaces the picture", () => {
		const host = start(`${CANVAS}
			w:draw{{shape = "circle", r = 1}}
			w:draw({
				{shape = "rect", w = (100 / 8) .. "%", h = "20", fill = "crimson", id = false},
				false,
				{shape = "text", x = "50%", text = 7, align = "center", id = 1},
			}, {label = "Health"})`);
		expect(host.content("w")).toEqual({
			kind: "canvas",
			label: "Health",
			shapes: [{ shape: "rect", x: 0, y: 0, w: "12.5%", h: 20, fill: "crimson" }, { shape: "text", x: "50%", y: 0, text: "7", align: "center", id: "1" }]
		});
	});

	it.each([
		`shape = "rect", w = 0 / 0, h = 1`, `shape = "rect", w = (0 / 0) .. "%", h = 1`, `shape = "circle", r = (-1 / 0) .. "%"`, `shape = "circle", r = "1e999%"`,
		`shape = "arc", r = 1, from = 0, to = 1 / 0`, `shape = "path", d = "M0 0L" .. 0 / 0 .. " 1"`
	])("skips {%s}", shape => {
		expect(start(`${CANVAS} w:draw{{${shape}}, {shape = "line"}}`).content("w")).toMatchObject({ shapes: [{ shape: "line" }] });
	});

	it.each([
		["{{shape = 'rectangle'}}", "shape 1: unknown shape 'rectangle', did you mean 'rect'?"],
		["{{shape = 'line'}, {shape = 'circle', radius = 1}}", "shape 2: unknown field 'radius', did you mean 'r'?"],
		["{{shape = 'rect', w = 1}}", "shape 1: a rect needs the field 'h'"],
		["{{shape = 'circle', r = '5px'}}", "shape 1: field 'r': number or percentage expected, got '5px'"],
		["{{x = 1}}", "shape 1: field 'shape': string expected, got nil"],
		["{1}", "shape 1: table expected, got number"],
		["{shape = 'line'}", "a list of shapes expected, as in { { shape = ... } }"]
	])("refuses %s", (shapes, reason) => {
		expect(errorOf(`${CANVAS} w:draw${shapes}`)).toBe(`bad argument #1 to 'draw' (${reason})`);
	});

	it("allows 5,000 shapes in one event", () => {
		const host = start(`${CANVAS} onLine(function(count)
			local shapes = {}
			for i = 1, count + 0 do shapes[i] = {shape = "rect", x = i, y = i, w = i / 50 .. "%", h = 1, fill = "red"} end
			pcall(w.draw, w, shapes)
		end)`);
		host.line("5000");
		expect(host.failure).toBeUndefined();
		host.line("5001");
		expect(host.failure?.message).toBe("shape limit passed: more than 5000 shapes in a picture (line 4)");
	});

	it("lets 500 shapes be redrawn ten times a second for good", () => {
		const host = start(`${CANVAS} timer(0.1, function()
			local shapes = {}
			for i = 1, 500 do shapes[#shapes + 1] = {shape = "rect", x = i % 25 * 4, y = i // 25 * 4, w = 3, h = 3, fill = "red"} end
			w:draw(shapes)
		end, {repeating = true})`);
		host.wait(35);
		expect(host.failure).toBeUndefined();
	});
});

describe("w:setText", () => {
	it("replaces or appends, and keeps the last 2,000 lines", () => {
		const host = start(String.raw`${TEXT} w:setText("old") w:setText("a\n\27[31mb") w:setText("c", {append = true})
			onLine(function() for i = 1, 2500 do w:setText(i, {append = true}) end end)`);
		const before = host.content("w");
		expect(linesOf(host)).toEqual(["a", "b", "c"]);
		expect(host.content("w")).toBe(before);
		host.line("x");
		expect(linesOf(host)).toEqual(Array.from({ length: 2000 }, (_, index) => String(index + 501)));
	});

	it("is emptied by empty text", () => {
		expect(linesOf(start(`${TEXT} w:setText("old") w:setText("") w:setText("new", {append = true})`))).toEqual(["new"]);
	});

	it("counts its lines as the plugin's memory only while it keeps them", () => {
		const flood = (append: boolean) => {
			const host = start(`${TEXT} local long = ("x"):rep(60000) onLine(function() w:setText(long, {append = ${append}}) end)`);
			Array.from({ length: 300 }, () => host.line("x"));
			return host.failure?.message;
		};
		expect(flood(false)).toBeUndefined();
		expect(flood(true)).toMatch(/^memory limit/);
	});
});

describe("w:setHtml", () => {
	it("inserts values as text, once", () => {
		const host = start(`${HTML} w:setHtml('<b title="{{a}}">{{a}} {{ b }} {{n}} {{1}}{{missing}}</b>', {"first", a = '"<i>&', b = "{{a}} $&", n = 10 / 2})`);
		expect(host.content("w")).toEqual({ kind: "html", html: `<b title="&quot;&lt;i&gt;&amp;">"&lt;i&gt;&amp; {{a}} $&amp; 5 first</b>` });
	});

	it("keeps a value from adding an action to an attribute without quotes", () => {
		expect(start(`${HTML} w:setHtml('<a class={{c}}>x</a>', {c = "k href=action:quit"})`).content("w")).toMatchObject({ html: `<a class="k">x</a>` });
	});

	it("sanitises the page, and reports no change for the same one", () => {
		const host = start(`${HTML} for _ = 1, 3 do w:setHtml("<p onclick=x>a<script>b</script>") end`);
		expect([host.content("w"), host.widgetChanges]).toEqual([{ kind: "html", html: "<p>a</p>" }, 2]);
	});

	it("allows 256 KiB, counted in bytes with the values in", () => {
		expect(errorOf(`${HTML} w:setHtml(("x"):rep(256 * 1024))`)).toBeUndefined();
		for (const args of [`("x"):rep(256 * 1024 + 1)`, `("é"):rep(129 * 1024)`, `("{{a}}"):rep(50000), {a = ("x"):rep(1e5)}`]) {
			expect(errorOf(`${HTML} pcall(w.setHtml, w, ${args})`)).toMatch(/^HTML limit passed: more than 256 KiB/);
		}
	});

	it("refuses a value that is not text", () => {
		expect(errorOf(`${HTML} w:setHtml("{{a}}", {a = {}})`)).toBe("bad argument #2 to 'setHtml' (field 'a': string expected, got table)");
	});
});
