import { expect, it } from "vitest";
import { toPlainHtml } from "../../src/html/plain/PlainHtml";
import { sanitise } from "../support/SanitiserWork";

const read = (html: string) => toPlainHtml(sanitise(html).html).map(line => line.map(part => typeof part === "string" ? part : `[${part.label}|${part.id}]`).join(" "));

it.each([
	[
		`<style>p { color: red }</style><h1>Ann  &amp;\n Bo</h1><table><tr><th>HP</th><td><div>3</div></td></tr></table>
		<ul><li>sword</li><li><p>shield</p>(worn)</li></ul><pre> a\n  b</pre><img alt="Map"><progress value="1" max="4"></progress>`,
		["Ann & Bo", "HP  3", "• sword", "• shield", "(worn)", " a\n  b", "Map 1 / 4"]
	],
	[
		`<style>.off, #x b { display: none } .off.on { display: block } p:hover { display: none } @media print { p { display: none } }</style>
		<p hidden>a</p><p class="off"><a href="action:quit">b</a></p><p class="off on">c</p><p id="x">d<b>e</b></p><p style="visibility: hidden">f</p>`,
		["c", "d"]
	],
	[`<style>.row { display: flex }</style><div class="row"><span>10</span><span>20</span></div><div class="row"><div>HP</div><div>5</div></div>`, ["10  20", "HP  5"]],
	[`<div style="display: flex; flex-direction: column"><span>10</span><span>20</span></div>`, ["10", "20"]],
	[`<div style="display: grid; grid-template-columns: repeat(2, minmax(0, 1fr))"><b>a</b><b>1</b><b>b</b><b>2</b></div>`, ["a  1", "b  2"]],
	[`<ol start="3"><li>a<li hidden>b<li>c<li value="9">d</ol><ol type="a"><li>e</ol><ul style="list-style: none"><li>f</ul>`, ["3. a", "4. c", "9. d", "a. e", "f"]],
	[`<table><tr><td>Sword<td><a href="action:buy 1">Buy</a><tr><td>Axe<td><a href="action:buy 2">Buy</a></table>`, ["Sword [Buy|buy 1]", "Axe [Buy|buy 2]"]],
	[`Go <a href="action:heal"> <b>Heal</b> me</a><a>Nowhere</a><a href="action:rest"></a><br>b<b>c</b>`, ["Go [Heal me|heal] Nowhere [rest|rest]", "bc"]]
])("reads %s", (html, lines) => {
	expect(read(html)).toEqual(lines);
});
