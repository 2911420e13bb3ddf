import { describe, expect, it } from "vitest";
import { toPlainHtml } from "../../src/widgets/PlainHtml";

describe("toPlainHtml", () => {
	it("gives a line for each block, without styles or markup", () => {
		const html = `<style>p { color: red }</style><h1>Ann &amp;\n  <b> Bo</b></h1><table><tr><th>HP</th> <td>3</td></tr></table>
			<ul><li><p>sword</p></li><li>shield<br>(worn)</li></ul><pre> a\n  b</pre><img alt="Map"><progress value="1" max="4"></progress>`;
		expect(toPlainHtml(html).text).toBe("Ann & Bo\nHP  3\n• sword\n• shield\n(worn)\n a\n  b\nMap 1 / 4");
	});

	it("leaves out a line that holds only actions", () => {
		expect(toPlainHtml(`<p>Go <a href="action:n">north</a></p><p><a href="action:a">A</a> <a href="action:b">B</a></p>`).text).toBe("Go north");
	});

	it("lists the actions, each with something to read", () => {
		expect(toPlainHtml(`<a href="action:heal"> <b>Heal</b> me</a><a>Nowhere</a><a href="action:rest"></a>`).actions)
			.toEqual([{ id: "heal", label: "Heal me" }, { id: "rest", label: "rest" }]);
	});
});
