import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { RecentText } from "../../src/login/RecentText";

export function kindsOf(prompts) {
	return prompts.map(prompt => {
		const recent = new RecentText();
		recent.note(StyledText.plain(prompt), 0, "prompt");
		return recent.cue().kind;
	});
}
