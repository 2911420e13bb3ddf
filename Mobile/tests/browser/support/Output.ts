import type { DrivenApp } from "./DrivenApp";

export const outputOf = (app: DrivenApp) => app.page.getByRole("region", { name: "Game output" });

/** Lines `line <from>` to `line <to>`, as a server sends them. */
export function numberedLines(from: number, to: number) {
	return Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}\r\n`).join("");
}

/** The rows that can be seen in the output, in the document's order. */
export function visibleRows(app: DrivenApp, list = outputOf(app)) {
	return list.evaluate(region => {
		const frame = region.getBoundingClientRect();
		return [...region.querySelectorAll("div[dir=auto]:not(button *, [aria-hidden] *)")]
			.map(row => ({ text: row.textContent ?? "", box: row.getBoundingClientRect() }))
			.filter(({ box }) => box.bottom > frame.top + 1 && box.top < frame.bottom - 1)
			.map(({ text, box }) => ({ text, top: Math.round(box.top) }));
	});
}

export const lastVisible = async (app: DrivenApp) => (await visibleRows(app)).at(-1)?.text;

export async function wheel(app: DrivenApp, distance: number) {
	await outputOf(app).hover();
	await app.page.mouse.wheel(0, distance);
}

/** Scrolls up, and gives the rows that show once the view has come to rest. */
export async function scrollUp(app: DrivenApp, distance: number) {
	await wheel(app, -distance);
	await app.button("Latest").waitFor();
	return restingRows(app);
}

export async function restingRows(app: DrivenApp, list = outputOf(app)) {
	let before;
	let rows = await visibleRows(app, list);
	do {
		before = JSON.stringify(rows);
		await app.page.evaluate("(async () => { for (let frame = 0; frame < 15; frame++) await new Promise(requestAnimationFrame); })()");
		rows = await visibleRows(app, list);
	} while (JSON.stringify(rows) !== before);
	return rows;
}
