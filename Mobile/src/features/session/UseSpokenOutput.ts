import type { Session } from "@mud-client/engine/client";
import { useEffect } from "react";
import { announce, useScreenReader } from "@/platform/Speech";

/** This much text already takes minutes to speak. The rest of a longer line can still be read in the output. */
const MAX_SPOKEN_LENGTH = 4000;

/** Queues the session's new lines for speech while a screen reader is on. */
export function useSpokenOutput(session: Session): void {
	const enabled = useScreenReader();
	useEffect(() => {
		if (!enabled) {
			return undefined;
		}
		let spokenStart = "";

		function speak(text: string): void {
			const unheard = text.startsWith(spokenStart) ? text.slice(spokenStart.length) : text;
			if (unheard.trim() !== "") {
				announce(unheard.slice(0, MAX_SPOKEN_LENGTH));
			}
		}

		// An unfinished line is not spoken until it counts as a prompt, because a trigger may still gag it.
		return session.events.on(event => {
			if (event.type === "partial" && event.prompt && event.content) {
				const text = event.content.text();
				speak(text);
				spokenStart = text;
			}
			else if (event.type === "line" && event.line.origin !== "input") {
				speak(event.line.content.text());
				spokenStart = "";
			}
		});
	}, [session, enabled]);
}
