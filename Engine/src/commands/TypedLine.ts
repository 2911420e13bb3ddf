import { splitCommands } from "../automation/Templates";

const REST_OF_SMILEY = /^[-o^']?[)(\]|/DPp](?![A-Za-z\d])/;

interface Judges {
	/** Whether the command ends in a password, such as `connect bob secret`. */
	carriesPassword(command: string): boolean;

	/** Whether the text is a known command or alias, and so not part of a password. */
	isFamiliar(command: string): boolean;
}

/** Splits at the separator, except where it is meant as text: at the start of a line (a MUSH pose such as `;waves`), and in a smiley such as ` ;)`. */
function splitPlain(pieces: readonly string[], separator: string): string[] {
	const escaped = pieces.map((piece, index) => {
		const next = pieces[index + 1];
		const isText = next !== undefined && ((index === 0 && piece === "") || (piece.endsWith(" ") && REST_OF_SMILEY.test(next)));
		return isText ? `${piece}\\` : piece;
	});
	return splitCommands(escaped.join(separator), separator);
}

/**
 * Splits what the player typed into commands.
 * A password may contain the separator, so in `connect bob a;b;look` only known commands at the end, such as `look`, are split off.
 */
export function splitTyped(line: string, separator: string, judges: Judges): string[] {
	if (!separator) {
		return [line];
	}
	const pieces = line.split(separator);
	const first = pieces.findIndex((piece, index) => !pieces[index - 1]?.endsWith("\\") && judges.carriesPassword(piece));
	if (first === -1 || (first === 1 && pieces[0] === "")) {
		return splitPlain(pieces, separator);
	}
	let end = pieces.length;
	while (end > first + 1 && judges.isFamiliar(pieces[end - 1]!.trim())) {
		end--;
	}
	const secret = pieces.slice(first, end).join(separator).split(`\\${separator}`).join(separator);
	return [...splitPlain(pieces.slice(0, first), separator), secret, ...pieces.slice(end)].map(command => command.trim()).filter(Boolean);
}
