import type { Session } from "@mud-client/engine/session/Session";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { useEffect } from "react";
import { useClient } from "@/hooks/UseClient";
import { announce, useScreenReader } from "@/platform/Speech";

/** An unfinished line that has stood this long is a question that waits for an answer. */
const PROMPT_PAUSE = milliseconds(500);

/** Minutes of speech. The rest of such a line can still be read in the output. */
const MAX_SPOKEN_LENGTH = 4000;

/** Queues the session's new lines for speech while a screen reader is on. */
export function useSpokenOutput(session: Session): void {
	const { clock } = useClient();
	const enabled = useScreenReader();
	useEffect(() => {
		if (!enabled) {
			return undefined;
		}
		let spokenStart = "";
		let cancelPrompt: Cancel | undefined;

		function speak(text: string): void {
			const unheard = text.startsWith(spokenStart) ? text.slice(spokenStart.length) : text;
			if (unheard.trim() !== "") {
				announce(unheard.slice(0, MAX_SPOKEN_LENGTH));
			}
		}

		const stop = session.events.on(event => {
			if (event.type === "partial") {
				cancelPrompt?.();
				cancelPrompt = clock.after(PROMPT_PAUSE, () => {
					const text = event.content?.text() ?? "";
					speak(text);
					spokenStart = text;
				});
			}
			else if (event.type === "line" && event.line.origin !== "input") {
				cancelPrompt?.();
				speak(event.line.content.text());
				spokenStart = "";
			}
		});
		return () => {
			stop();
			cancelPrompt?.();
		};
	}, [session, clock, enabled]);
}
