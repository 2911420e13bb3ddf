/** Like real games, the practice world writes for 80 columns, whatever the screen's width. */
const FULL_LINE = /\S.{0,77}(?= |$)/g;
const CELL_WIDTH = 13;

export function wrapped(paragraph: string): string {
	return paragraph.match(FULL_LINE)?.join("\n") ?? "";
}

export function table(rows: readonly (readonly string[])[]): string {
	const rule = `+${`${"-".repeat(CELL_WIDTH + 1)}+`.repeat(rows[0]?.length ?? 0)}`;
	return [rule, ...rows.flatMap(cells => [`|${cells.map(cell => ` ${cell.padEnd(CELL_WIDTH)}|`).join("")}`, rule])].join("\n");
}
