import { splitCommands } from "../automation/Templates";

const REST_OF_SMILEY = /^[-o^']?[)(\]|/DPp](?![A-Za-z\d])/;

interface Judges {
	/** Whether a command is of a form that ends in a password, such as a one-line login. */
	carriesPassword(command: string): boolean;

	/** Whether a command is plainly one, and so no part of a password. */
	isFamiliar(command: string): boolean;
}

/** The separator is text as a line's first character, which starts a pose on a MUSH, and in a smiley after a space. */
function splitPlain(pieces: readonly string[], separator: string): string[] {
	const escaped = pieces.map((piece, index) => {
		const next = pieces[index + 1];
		const isText = next !== undefined && ((index === 0 && piece === "") || (piece.endsWith(" ") && REST_OF_SMILEY.test(next)));
		return isText ? `${piece}\\` : piece;
	});
	return splitCommands(escaped.join(separator), separator);
}

/** Splits what the player typed into commands. A password may hold the separator, so its command runs up to the familiar ones that end the line. */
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
