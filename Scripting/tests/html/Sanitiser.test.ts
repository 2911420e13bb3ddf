import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { pngAddress } from "../support/CostlyPages";
import { sanitise } from "../support/SanitiserWork";

const URL = "//leak.invalid/x";
const ICON = pngAddress(16, 16);

const sanitiseHtml = (html: string) => sanitise(html).html;

describe("sanitiseHtml", () => {
	it.each([
		`<h1 class="a" id="b">Title</h1><p style="color: red; margin: 0 auto">a &lt; b &amp; "c" <b>d</b><br></p>`,
		`<style>@media (min-width: 9px) { ul > li:not(.a)::after { content: "\\2605 "; background: linear-gradient(red, rgba(0, 0, 0, .5)) } }</style>`,
		`<table border="1"><tbody><tr><td colspan="2">a</td></tr></tbody></table><progress value="1" max="2"></progress>`,
		`<a href="action:cast heal"><img src="${ICON}" alt="Heal"></a>`,
		`<style>p { background: url("${ICON}") }</style>`
	])("keeps %s", html => {
		expect(sanitiseHtml(html)).toBe(html);
	});

	it.each([
		`<img src="${URL}">`, `<img srcset="${URL} 1x">`, `<img src=" &#x2f;/leak.invalid">`, `<picture><source srcset="${URL}"></picture>`, `<image src="${URL}">`,
		`<video poster="${URL}" src="${URL}"><track src="${URL}"></video>`, `<audio src="${URL}"></audio>`, `<input type="image" src="${URL}">`,
		`<iframe src="${URL}"></iframe>`, `<iframe srcdoc="<img src=${URL}>"></iframe>`, `<frameset><frame src="${URL}">`, `<object data="${URL}"></object>`, `<embed src="${URL}">`,
		`<link rel="preconnect" href="${URL}">`, `<link rel="stylesheet" href="${URL}">`, `<meta http-equiv="refresh" content="0;url=${URL}">`, `<base href="${URL}">`,
		`<script src="${URL}">fetch("${URL}")</script>`, `<p onclick="fetch('${URL}')">`, `<a href="javascript:fetch('${URL}')">a</a>`,
		`<a href="${URL}">a</a>`, `<a href="action:a" ping="${URL}">a</a>`, `<form action="${URL}"><button formaction="${URL}">a</button></form>`,
		`<body background="${URL}">`, `<table background="${URL}"></table>`, `<svg><image href="${URL}"/><style>@import "${URL}"</style></svg>`, `<math href="${URL}">a</math>`,
		`<noscript><img src="${URL}"></noscript>`, `<!--><img src="${URL}">-->`, `<style></style foo><img src="${URL}">`
	])("makes no request from %s", html => {
		expect(sanitiseHtml(html)).not.toContain("leak");
	});

	it.each([
		`background: url(${URL})`, `background: URL( '${URL}' )`, `background: url(${URL}`, String.raw`background: \75 r\6C(${URL})`, String.raw`background: u\rl(${URL})`,
		`background: u\\\nrl(${URL})`, `background: image-set('${URL}' 1x)`, `background: -webkit-image-set(url(a) 1x, '${URL}' 2x)`, `--a: url(${URL}); background: var(--a)`,
		`@import '${URL}';`, `@import url(${URL});`, String.raw`@\69mport '${URL}';`, `@import/**/'${URL}';`, `@font-face { src: url(${URL}) }`, `content: src('${URL}')`
	])("makes no request from the CSS %s", css => {
		expect(sanitiseHtml(`<style>${css}</style><p style="${css}">`)).not.toContain("leak");
	});

	it("lets no mixture of fragments out of the allow list", () => {
		const fragments = [
			"<", ">", "</", "/>", "\"", "'", "=", " ", "\n", "\\", "(", ")", ";", "}", "/*", "*/", "<!--", "-->", "<![CDATA[", "&lt;", "&quot;", "&#40;", "\0",
			"<style>", "</style>", "<svg>", "</svg>", "<textarea>", "<xmp>", "<noscript>", "<script>", "<table>", "<p style=\"", "<p style='", "<img src=", "<a href=",
			"u", "rl(", "url(", "\\75", "@", "import", "@import", "image-set(", "data:image/png", "action:", "onerror", URL
		];
		fc.assert(fc.property(fc.array(fc.constantFrom(...fragments), { maxLength: 25, size: "max" }), parts => {
			const html = sanitiseHtml(parts.join(""));
			const withoutTags = html.replace(/<\/?(?:p|a|u|img|table|div|span|style)(?: (?:style="[^"<>]*"|style|src="data:image\/[^"<>]*"|href="action:[^"<>]*"))*>/g, "");
			expect(withoutTags).not.toContain("<");
			for (const [, sheet, attribute] of html.matchAll(/<style>([^<]*)|<\w+(?: \w+="[^"]*")*? style="([^"]*)"/g)) {
				const css = (sheet ?? attribute!.replaceAll("&quot;", "\"")).replace(/url\("data:image\/[^"'()\\@]*"\)/g, " ");
				expect(css).not.toMatch(/url\(|image-set\(|@import|\\(?![0-9a-f]+(?: |$))|\\(?:[46][1-9a-f]|[57][0-9a]) /i);
			}
		}), { seed: 7, numRuns: 2000 });
	});

	it.each(["<b></b>", "<a x ", "<a id=\"", "<tr><td>", "<li>", "</p>", "<style>a{", "<style>/*", "<style>url( ", "<style>url(\"", "<p style='/*'>", "<!--"])("copes with a full page of %s", unit => {
		const html = unit.repeat(256 * 1024 / unit.length);
		expect(sanitiseHtml(html).length).toBeLessThan(3 * html.length);
	});
});
