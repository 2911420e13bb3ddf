const ESCAPE = /\\(?:([0-9a-f]{1,6})[ \t\n\r\f]?|([^])|$)/gi;
const NAME_CHARACTER = /[a-z-]/i;
const LINE_BREAK = /[\n\r\f]/;
const COMMENT = /\/\*[^]*?(?:\*\/|$)/g;

/** Everything in CSS that can name a resource. All but `url()` also take a bare string, so they go with the rest of their declaration. */
const RESOURCE = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^)]*))\s*\)?|(?:image-set|image|src|expression)\([^;}]*|@import[^;]*;?/gi;
const EMBEDDED_DATA = /^data:(?:image|font)\//i;
const URL_BREAKOUT = /["'\\()<@\n\r\f]/g;

/** Spells out escaped letters, so that `\75rl(` is seen for what it is. Every other escape stays one. */
function revealLetters(_escape: string, hex: string | undefined, character: string | undefined): string {
	if (hex === undefined && (character === undefined || LINE_BREAK.test(character))) {
		return "";
	}
	const code = hex === undefined ? character!.charCodeAt(0) : parseInt(hex, 16);
	const revealed = code < 0x80 ? String.fromCharCode(code) : "";
	return NAME_CHARACTER.test(revealed) ? revealed : `\\${code.toString(16)} `;
}

function percentEncode(character: string): string {
	return `%${character.charCodeAt(0).toString(16).padStart(2, "0")}`;
}

/** What is put in a resource's place is padded, so that it can't join its neighbours into a new one. */
function keepOnlyData(resource: string, doubleQuoted?: string, singleQuoted?: string, bare?: string): string {
	const url = (doubleQuoted ?? singleQuoted ?? bare ?? "").trim();
	if (EMBEDDED_DATA.test(url)) {
		return `url("${url.replace(URL_BREAKOUT, percentEncode)}")`;
	}
	return resource.startsWith("@") ? " " : " none ";
}

/**
 * Removes from a style sheet or a style attribute all that could make a request, and keeps the rest.
 * Strings get no special treatment, so nothing depends on agreeing with a browser about where one ends.
 */
export function sanitiseCss(css: string): string {
	return css.replace(ESCAPE, revealLetters).replace(COMMENT, " ").replace(RESOURCE, keepOnlyData).replace(/</g, "\\3c ");
}
