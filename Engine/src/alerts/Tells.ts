import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ChatReport } from "@mud-client/protocol/types/GameData";

const PRIVATE_CHANNEL = /^(tell|page|whisper|reply|private)s?\b/i;
const OWN_WORDS = /^you (tell|page|paged|whisper|reply)\b/i;

/** A quick check on the line with its colour codes, so that most lines never need their plain text built. */
const TELL_VERB = /tells|pages|whispers|replies|From afar/;

/**
 * Matches a tell such as `Ann tells you …`, even after a prompt on the same line. The speaker is a few words with no quotes.
 * A MUSH starts a paged pose with "From afar".
 */
const TELL = /^(?:[^>]{0,80}> ?)?(?:[^\s"'“‘:,]{1,30},? ){1,5}(?:tells you|pages(?: you)?:|(?:whispers|replies)(?: to you|:| ["“]))|^From afar, /;

export function isTellLine(line: StyledText): boolean {
	return TELL_VERB.test(line.clean) && TELL.test(line.text());
}

/** Whether a chat message is a tell from someone else. Games report the player's own tells on the same channel. */
export function isTellMessage({ channel, from, text }: ChatReport, characterName: string | null): boolean {
	const isOwn = OWN_WORDS.test(text) || (from !== null && ["you", characterName?.toLowerCase()].includes(from.toLowerCase()));
	return PRIVATE_CHANNEL.test(channel) && !isOwn;
}
