import { DARK_COLOURS } from "@/theme/Colours";
import { SPACE } from "@/theme/Tokens";

/** The second guard, after the sanitiser: whatever the markup holds, the page can fetch, run and submit nothing. */
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'";

/** Default styles, which a plugin's own styles override. Only the first rule, which stops style sheets showing as text, can't be overridden. */
const BASE_STYLES = `
	@layer guard { head, style { display: none !important; } }
	html { color-scheme: dark; background: ${DARK_COLOURS.page}; scrollbar-width: thin; -webkit-text-size-adjust: 100%; }
	body { margin: ${SPACE.small}px; color: ${DARK_COLOURS.text}; font: 14px/1.35 system-ui, sans-serif; overflow-wrap: break-word; }
	a { color: ${DARK_COLOURS.accent}; }
	h1, h2, h3, h4, p, ul, ol, pre { margin: 0 0 ${SPACE.small}px; }
	h1 { font-size: 18px; }
	h2 { font-size: 16px; }
	h3 { font-size: 14px; }
	img { max-width: 100%; }
`;

const HEAD = [
	'<meta charset="utf-8">',
	`<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
	'<meta http-equiv="x-dns-prefetch-control" content="off">',
	'<meta name="viewport" content="width=device-width, initial-scale=1">',
	`<style>${BASE_STYLES}</style>`
].join("");

/** The whole document around a widget's sanitised HTML. */
export function pageFor(html: string): string {
	return `<!doctype html><html><head>${HEAD}</head><body>${html}</body></html>`;
}
