// "Clean" text holds only printable characters and whole SGR sequences, so each ESC in it runs to the next "m".

export const ESC = "\x1b";
export const RESET = "\x1b[0m";

export const sgr = (parameters: string): string => `\x1b[${parameters}m`;

export function withoutSgr(clean: string): string {
	let start = clean.indexOf(ESC);
	let end = 0;
	let text = "";
	while (start !== -1) {
		text += clean.slice(end, start);
		end = clean.indexOf("m", start) + 1;
		start = clean.indexOf(ESC, end);
	}
	return text + clean.slice(end);
}
