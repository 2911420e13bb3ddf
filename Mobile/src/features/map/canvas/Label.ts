/** Breaks a name at spaces into lines that fit, and ends with an ellipsis where it has to stop. */
export function wrapLabel(name: string, columns: number, maxLines: number): string[] {
	const lines = name.match(new RegExp(`\\S.{0,${columns - 1}}(?=\\s|$)|\\S{1,${columns}}`, "g"))?.map(line => line.trimEnd()) ?? [];
	return lines.length > maxLines ? [...lines.slice(0, maxLines - 1), `${lines[maxLines - 1]!.slice(0, columns - 1)}…`] : lines;
}
