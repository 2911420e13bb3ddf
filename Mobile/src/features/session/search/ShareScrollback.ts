import type { Session } from "@mud-client/engine/client";
import { shareFile } from "@/platform/Files";
import { showFailure } from "@/stores/Toasts";

/** Offers the session's lines, as the game broke them and without colour, as a text file. */
export function shareScrollback(session: Session): void {
	const now = new Date();
	const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map(part => String(part).padStart(2, "0")).join("-");
	const text = session.output.get().map(line => `${line.content.text()}\n`).join("");
	shareFile(`${session.status.get().name} ${day}.txt`, text).catch(showFailure);
}
