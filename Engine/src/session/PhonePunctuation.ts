const CJK = /[\u1100-\u11ff\u2e80-\u9fff\uac00-\ud7af\uf900-\ufaff\uff00-\uffef\ud840-\ud8bf]/;
const DASHES_AND_ELLIPSES = /[—–…]+/g;

/** Undoes a phone keyboard's smart punctuation. Beside Chinese, Japanese or Korean text, dashes and ellipses are meant as they are. */
export function straighten(text: string): string {
	return text.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, "\"").replace(DASHES_AND_ELLIPSES, (run: string, offset: number) => {
		const neighbours = text.slice(Math.max(0, offset - 2), offset) + text.slice(offset + run.length, offset + run.length + 2);
		return CJK.test(neighbours) ? run : run.replace(/—/g, "--").replace(/–/g, "-").replace(/…/g, "...");
	});
}
