import { Buffer } from "buffer";

const MAX_BYTES = 250 * 1024;

const times = (count: number, part: (index: number) => string) => Array.from({ length: count }, (_, index) => part(index)).join("");
const sheet = (css: string) => `<style>${css}</style>`;

/** As many of the part as the size limit allows. */
function full(part: string | ((index: number) => string), start = "") {
	const parts = [start];
	for (let index = 0, bytes = start.length; bytes < MAX_BYTES; index++) {
		const next = typeof part === "string" ? part : part(index);
		parts.push(next);
		bytes += /^[\x00-\x7f]*$/.test(next) ? next.length : 3 * next.length;
	}
	return parts.slice(0, -1).join("");
}

const WORDS = "<p>some words here</p>";
const NARROW = `<div style="width: 0">`;
const nested = (css: string, depth: number, level = "<div>a ") => full(WORDS, sheet(css) + level.repeat(depth));
const stacked = (css: string, count: number) => sheet(`div { position: absolute; inset: 0; ${css} }`) + "<div>a</div>".repeat(count);
const styled = (css: string, content = "a") => full(`<div>${content}</div>`, sheet(`div { ${css} }`));

export const svgAddress = (body: string) => `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 99 99">${body}</svg>`)}`;

/** The header of a PNG, whose data a decoder would take for the start of a picture of that size. */
export function pngAddress(width: number, height: number, firstChunk = "IDAT") {
	const word = (value: number) => [24, 16, 8, 0].map(shift => String.fromCharCode(value >>> shift & 0xff)).join("");
	return `data:image/png;base64,${Buffer.from(`\x89PNG\r\n\x1a\n${word(13)}IHDR${word(width)}${word(height)}\x01\0\0\0\0${word(0)}${word(0)}${firstChunk}`, "latin1").toString("base64")}`;
}

/** Pages within the size and depth limits that are as costly as they can be made, each in its own way. */
export const COSTLY_PAGES: Record<string, () => string> = {
	"nested columns": () => sheet("div { columns: 2 }") + "<div>a b c ".repeat(40),
	"nested grids": () => nested("div { display: grid; height: 100%; align-items: baseline; padding: 1% }", 40),
	"grids in flex boxes": () => nested("div { display: grid; height: 100%; align-items: baseline; padding: 1% } nav { display: flex; height: 100% }", 20, "<div>a<nav>b"),
	"nested flex boxes": () => nested("div { display: flex; flex-flow: column wrap; height: 100%; padding: 1% }", 60),
	"nested scrolling flex boxes": () => nested("div { display: flex; flex-direction: column; min-width: max-content; padding: 1%; overflow: auto }", 60),
	"nested tables": () => nested("table, td { height: 100% }", 15, "<table><td>a<td>"),
	"nested scrollers": () => nested("div { overflow: auto; max-height: 99px; padding: 1%; float: left }", 60),
	"nested boxes beside floats": () => nested("div { display: flow-root; min-width: 90% } i { float: left; clear: left; width: 30%; height: 5px }", 60, "<i></i><i></i><div>"),
	"a box beside a staircase of floats": () => full(WORDS, `${times(300, index => `<i style="float: left; clear: left; width: ${300 - index}px; height: 1px"></i>`)}<div style="overflow: hidden">`),
	"formatting that a browser copies": () => full("<div>x</div>", `<p>${times(50, index => `<b id="b${index}">`)}`),
	"blocks": () => full("<div>a</div>"),
	"empty blocks": () => full("<hr>"),
	"a long table": () => full(`<tr>${"<td>hello".repeat(5)}`, "<table>"),
	"a sparse table": () => full("<tr><td>", `<table border="1" style="border-collapse: collapse"><tr>${"<td colspan=9>".repeat(60)}`),
	"list items": () => full("<li>a", "<ol>"),
	"meters": () => full("<meter value=.5></meter>"),
	"sections that open": () => full("<details><summary>a</summary></details>"),
	"floats": () => styled("float: left; height: 9px"),
	"grids": () => styled("display: grid; grid-template-columns: repeat(auto-fill, 1px); width: 9999px", "<b>a</b>"),
	"spanning grid items": () => full(index => `<b style="grid-area: span ${index % 50 + 1} / span ${index % 37 + 1}">a</b>`, `<div style="display: grid; grid-auto-flow: dense">`),
	"scrollers": () => styled("overflow: scroll; height: 9px", "a<br>b"),
	"fixed boxes": () => styled("position: fixed"),
	"a column of letters": () => full("x", NARROW),
	"letters in nested borders": () => full("x", NARROW + `<b style="border: 1px solid">`.repeat(30)),
	"right-to-left text": () => full("سلامa", NARROW),
	"combining marks": () => full("\u0301", "a"),
	"many scripts": () => full(index => String.fromCharCode(0x300 + index * 97 % 0xd000)),
	"many ideographs": () => full(index => String.fromCharCode(0x4e00 + index % 20_000), NARROW),
	"entities": () => full("&amp;"),
	"attributes": () => `${full(index => ` a${index}`, "<p")}>`,
	"font sizes": () => full(index => `<b style="font-size: ${8 + index / 50}px">abc</b> `),
	"font families": () => full(index => `<b style="font-family: f${index}">abc</b> `),
	"huge overlapping letters": () => full("@", `<div style="font-size: 400px; line-height: 0">`),
	"inline styles": () => full(index => `<div style="padding: ${index / 999}px; border: 1px solid #${100 + index % 900}; margin: ${index / 998}px">a</div>`),
	"generated text": () => full("<i></i>", sheet(`i::before, i::after { content: "${"x ".repeat(30)}" counter(n); counter-increment: n; display: block; width: 0 }`)),
	"many rules": () => full(index => `<div class="c${index}">a</div>`, sheet(times(500, index => `* * { margin: ${index}px }`))),
	"backtracking selectors": () => nested(times(300, index => `.x${index} * > * * > * * * p { color: red }`), 60),
	"a long style sheet": () => full(index => `.a${index} { background: linear-gradient(${"red, ".repeat(60)}#${100 + index}) }`, `${WORDS}<style>`),
	"a shown style sheet": () => full("p { color: red } ", `${WORDS}<style>style, head { display: block !important; width: 0 } `),
	"variables that double": () => sheet(`p { --v0: x; ${times(40, index => `--v${index + 1}: var(--v${index}) var(--v${index});`)} content: var(--v40) }`) + WORDS,
	"filters and animations": () => stacked("filter: blur(99px); backdrop-filter: blur(99px); animation: a 1s infinite; will-change: transform", 900) + sheet("@keyframes a { to { width: 0 } }"),
	"stacked fills": () => stacked("background: #f001; border-radius: 40%; border: 9px solid; border-color: red blue", 9000),
	"stacked gradients": () => stacked("background: conic-gradient(#f001, #00f1)", 240),
	"stacked shadows": () => stacked("box-shadow: inset 0 0 64px red; border-radius: 40%", 190),
	"long dotted outlines": () => stacked("border: 1px dotted; border-radius: 9px; height: 999999px", 200),
	"text shadows": () => full("ab ", `<div style="text-shadow: 0 0 64px red, 0 0 60px blue; line-height: 0">`).slice(0, 4000),
	"a picture of 400 million pixels": () => `<img src="${pngAddress(20_000, 20_000)}">`,
	"many SVG images": () => full(index => `<img width="16" src="${svgAddress(`<circle r="${index}"/>`)}">`),
	"an SVG path, many times": () => full(`<img style="position: absolute; width: 390px" src="${svgAddress(`<path stroke="red" d="M0 0${times(900, index => `L${index * 37 % 99} ${index % 2 * 99}`)}"/>`)}">`),
	"an SVG that repeats itself": () => `<img src="${svgAddress(`<rect id="a0" width="9" height="9"/>${times(30, index => `<g id="a${index + 1}">${`<use href="#a${index}"/>`.repeat(2)}</g>`)}`)}">`
};
