/** Wraps a room's name at spaces, and ends it with an ellipsis if it needs more than `maxLines`. */
export function wrapLabel(name: string, columns: number, maxLines: number): string[] {
	const lines = name.match(new RegExp(`\\S.{0,${columns - 1}}(?=\\s|$)|\\S{1,${columns}}`, "g"))?.map(line => line.trimEnd()) ?? [];
	return lines.length > maxLines ? [...lines.slice(0, maxLines - 1), `${lines[maxLines - 1]!.slice(0, columns - 1)}…`] : lines;
}
