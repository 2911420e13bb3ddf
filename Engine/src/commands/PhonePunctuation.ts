const CJK = /[\u1100-\u11ff\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef\ud840-\ud8bf]/;
const DASHES_AND_ELLIPSES = /[—–…]+/g;

/** Undoes a phone keyboard's smart punctuation. Dashes and ellipses next to Chinese, Japanese or Korean text are intended, so they stay. */
export function straighten(text: string): string {
	return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, "\"").replace(DASHES_AND_ELLIPSES, (run: string, offset: number) => {
		const neighbours = text.slice(Math.max(0, offset - 2), offset) + text.slice(offset + run.length, offset + run.length + 2);
		return CJK.test(neighbours) ? run : run.replace(/—/g, "--").replace(/–/g, "-").replace(/…/g, "...");
	});
}

/** Matches a Lua string or comment, a string in curly quotes, or a smart dash or ellipsis in the code. */
const LUA_PIECES = /"(?:\\[^]|[^"\\\n])*"|'(?:\\[^]|[^'\\\n])*'|(?:--)?\[(=*)\[[^]*?\]\1\]|--.*|([“”„][^“”\n]*[“”]|[‘’‚][^‘’\n]*[‘’])|—.*|[–…]/g;

/** Undoes smart punctuation where it would be a syntax error. The inside of a string or a comment stays as it was written. */
export function straightenLua(source: string): string {
	return source.replace(LUA_PIECES, (piece: string, _level?: string, curly?: string) => {
		if (curly !== undefined) {
			return straighten(curly[0]!) + curly.slice(1, -1) + straighten(curly.slice(-1));
		}
		return straighten(piece[0]!) + piece.slice(1);
	});
}
