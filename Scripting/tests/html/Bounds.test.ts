import { describe, expect, it } from "vitest";
import { COSTLY_PAGES, pngAddress, svgAddress } from "../support/CostlyPages";
import { errorOf, start } from "../support/FakeHost";
import { sanitise } from "../support/SanitiserWork";

const HTML = `local w = widget{id = "w", kind = "html"}`;

const address = (type: string, hex: string) => `data:image/${type};base64,${Buffer.from(hex.replaceAll(" ", ""), "hex").toString("base64")}`;
const gif = (screen: string, frames: string[]) => address("gif", `474946383961 ${screen} 000000 ${frames.map(frame => `2c ${frame} 00 02 02 4401 00`).join("")} 3b`);
const jpeg = (kind: string, size: string) => address("jpeg", `ffd8 ffe0 0004 0000 ff${kind} 0011 08 ${size}`);
const webp = (chunk: string) => address("webp", `52494646 00000000 57454250 ${chunk}`);
const rows = (count: number, row: (index: number) => string) => Array.from({ length: count }, (_, index) => row(index)).join("");

describe("ordinary pages", () => {
	it.each(Object.entries({
		"a table of 200 rows": `<style>td { padding: 2px 4px; font-size: 12px; border-bottom: 1px solid #333 } tr:nth-child(odd) { background: #111 }</style>
			<table><tbody>${rows(200, row => `<tr><td>${row}</td><td>Long sword</td><td>120</td><td><a href="action:buy ${row}">Buy</a></td></tr>`)}</tbody></table>`,
		"bars": `<style>:root { --hp: crimson } .bar { height: 12px; border-radius: 6px; overflow: hidden; box-shadow: inset 0 0 2px rgba(0, 0, 0, .5) } `
			+ `.bar > div { height: 100%; width: calc(var(--p) * 1%); background: linear-gradient(90deg, var(--hp), #f88) }</style>`
			+ rows(40, row => `<div>Ann <span style="float: right">${row}%</span></div><div class="bar"><div style="--p: ${row}"></div></div>`),
		"flex rows in grid cards": `<style>main { display: grid; grid-template-columns: repeat(auto-fill, minmax(90px, 1fr)); gap: 4px } `
			+ `section { display: grid } section div { display: flex; justify-content: space-between } b::after { content: ":" }</style>`
			+ `<main>${rows(12, () => `<section>${rows(4, () => "<div><b>Str</b><span>18</span></div>")}</section>`)}</main>`,
		"a map of 900 tiles": `<div style="display: grid; grid-template-columns: repeat(30, 8px)">${rows(900, tile => `<i style="height: 8px; background: #${100 + tile % 40}"></i>`)}</div>`,
		"icons": rows(100, icon => `<img src="${pngAddress(32, 32 + icon % 20)}" alt="Potion">`),
		"a drawn map": `<pre style="font: 12px/1 monospace">${"┌──┬──┐ ░░▓▓ [*]--[ ] ♥\n".repeat(150)}</pre>`
	}))("keeps %s whole", (_name, page) => {
		const { html, notes } = sanitise(page);
		expect(notes).toEqual([]);
		expect(html).toBe(page);
	});

	it("writes a root variable into a property that can't read one", () => {
		expect(sanitise(`<style>:root { --s: 12px } p { font-size: var(--s) }</style>`).html).toContain("p { font-size: 12px }");
	});

	it("keeps an SVG icon's shapes and gradients, and nothing that repeats or filters them", () => {
		const icon = `<linearGradient id="g"><stop offset="0"/></linearGradient><circle r="9" style="fill:url(#g);filter:blur(9px)" stroke-dasharray="40 60"/><use href="#g"/>`;
		const { html, notes } = sanitise(`<img src="${svgAddress(icon)}">`);
		expect(decodeURIComponent(html)).toContain(`<stop offset="0"></stop></linearGradient><circle r="9" stroke-dasharray="40 60" fill="url(#g)"></circle></svg>`);
		expect(notes).toEqual(["the SVG attribute 'filter' was left out", "the SVG element 'use' was left out"]);
	});
});

describe("what has no bound", () => {
	it.each([
		"columns: 2", "filter: blur(9px)", "backdrop-filter: blur(9px)", "animation: a 1s", "transition: all 1s", "mask: linear-gradient(red, blue)", "zoom: 99",
		"will-change: transform", "mix-blend-mode: multiply", "transform: rotateX(9deg)", "box-shadow: 0 0 999px red", "box-shadow: inherit", "display: var(--d)",
		"grid-template-columns: repeat(9999, 1px)", "grid-row: 1 / 9999", "content: attr(title)", "--a: var(--b) var(--b)", "--a: dotted", "font-size: calc(99 * 99px)"
	])("drops %s with a note, and keeps the rest", css => {
		expect(sanitise(`<p style="color: red; ${css}">a</p>`)).toMatchObject({ html: `<p style="color: red">a</p>`, notes: [expect.stringContaining("left out")] });
	});

	it.each(["p:has(b)", "p ~ p", "p:nth-child(2 of b)", "p::first-letter", "[title*=a]", "@keyframes a", "@font-face"])("drops the rule for %s", selector => {
		expect(sanitise(`<style>${selector} { color: red } b { color: blue }</style>`).html).toBe("<style>b { color: blue }</style>");
	});

	it.each([
		["a small PNG", pngAddress(64, 64), true],
		["a huge PNG", pngAddress(20_000, 20_000), false],
		["a huge PNG that is called a GIF", pngAddress(20_000, 20_000).replace("png", "gif"), false],
		["an animated PNG", pngAddress(8, 8, "acTL"), false],
		["a small GIF", gif("0100 0100", ["0000 0000 0100 0100"]), true],
		["a GIF whose frame is larger than it", gif("0100 0100", ["0000 0000 ffff ffff"]), false],
		["an animated GIF", gif("0100 0100", ["0000 0000 0100 0100", "0000 0000 0100 0100"]), false],
		["a small JPEG", jpeg("c2", "0040 0040"), true],
		["a huge JPEG", jpeg("c0", "4000 4000"), false],
		["a small WebP", webp("5650384c 00000000 2f 0fc00300"), true],
		["a huge WebP", webp("56503858 0a000000 00000000 ff3f00 ff3f00"), false],
		["an animated WebP", webp("56503858 0a000000 02000000 0f0000 0f0000"), false],
		["a BMP", address("bmp", "424d"), false]
	])("knows %s", (_name, source, shown) => {
		const { html } = sanitise(`<img src="${source}"><p style="background: url(${source})">a</p>`);
		expect(html.split("data:").length - 1).toBe(shown ? 2 : 0);
	});

	it.each([
		["stacked gradients", page => page.repeat(2), "gradient"],
		["long dotted outlines", page => page, "dotted"],
		["nested boxes beside floats", page => page, "float"],
		["a box beside a staircase of floats", page => page, "float"]
	])("shows %s without the effect", (name, enlarge, word) => {
		const { html, notes } = sanitise(enlarge(COSTLY_PAGES[name]()));
		expect([html.includes(word), notes.join()]).toEqual([false, expect.stringContaining("the page is shown without")]);
	});

	it("unwraps grids inside a third, and keeps their text", () => {
		expect(sanitise(`<style>div { display: grid }</style>${"<div>a".repeat(5)}`).html).toContain("<div>a<div>a<div>aaa</div></div></div>");
	});

	it("leaves a browser nothing to move or copy", () => {
		expect(sanitise("<p><b><div>a</div></b></p><table><b><td>b</td></b></table><td>c</td><li><i><li>d").html)
			.toBe("<div><b><div>a</div></b></div><table><tbody><tr><td>b</td></tr></tbody></table>c<li><i><div>d</div></i></li>");
	});

	it.each(Object.keys(COSTLY_PAGES))("shows at most a bounded part of %s", name => {
		const { html } = sanitise(COSTLY_PAGES[name]());
		expect(html.match(/<\w/g)!.length).toBeLessThan(3000);
		expect(html.replace(/<style>[^<]*|<[^>]*>/g, "").replace(/&\w+;/g, "&").length).toBeLessThan(18_000);
	});
});

describe("a plugin", () => {
	it("is told once what was left out, and stays on", () => {
		const host = start(`${HTML} onLine(function(text) w:setHtml('<style>div{columns:2}</style>' .. ('<div>a b c '):rep(40) .. text) end)`);
		for (const text of ["one", "two"]) {
			host.line(text);
			expect(host.content("w")).toMatchObject({ html: expect.stringContaining(`a b c ${text}`) });
		}
		expect([host.printed, host.failure]).toEqual([["widget 'w': the CSS property 'columns' was left out"], undefined]);
	});

	it("gets the same page and text however the pieces fall", () => {
		const host = start(String.raw`${HTML} w:setHtml(('<b title="é">😀&amp;</b>'):rep(500)) widget{id = "t", kind = "text"}:setText(("\27[31m😀\27[0mabc"):rep(900))`);
		expect(host.content("w").html).toBe(`<b title="é">😀&amp;</b>`.repeat(500));
		expect(host.content("t").lines[0].content.text()).toBe("😀abc".repeat(900));
	});

	it("fails on a page that is too deep", () => {
		expect(errorOf(`${HTML} w:setHtml(("<b>"):rep(64))`)).toBeUndefined();
		expect(errorOf(`${HTML} pcall(w.setHtml, w, ("<b>"):rep(80000))`)).toMatch(/^HTML depth limit passed: more than 64 elements/);
	});

	it("loses a path that is too long, and keeps its other shapes", () => {
		const host = start(`widget{id = "w", kind = "canvas"}:draw{{shape = "path", d = "M0 0" .. ("l1 1"):rep(110000)}, {shape = "path", d = "M0 0" .. ("l1-1"):rep(999)}}`);
		expect(host.content("w").shapes.map(shape => shape.d.length)).toEqual([4000]);
		expect(host.printed).toEqual([expect.stringContaining("a path was left out")]);
	});
});
