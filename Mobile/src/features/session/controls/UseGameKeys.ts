import type { Session } from "@mud-client/engine/client";
import type { CommandButton } from "@mud-client/engine/storage";
import { keyName } from "@mud-client/engine/validation";
import type { RefObject } from "react";
import type { TextInput } from "react-native";
import { usePageKeys } from "@/hooks/UsePageKeys";
import { useOpenDialogs } from "@/stores/OpenDialogs";
import { viewOf } from "@/stores/SessionViews";

const NUMBER_PAD_SIGNS: Partial<Record<string, string>> = { NumpadAdd: "+", NumpadSubtract: "-", NumpadMultiply: "*", NumpadDivide: "/", NumpadDecimal: "." };

const WALKS: Partial<Record<string, string>> = {
	"Numpad8": "north",
	"Numpad9": "northeast",
	"Numpad6": "east",
	"Numpad3": "southeast",
	"Numpad2": "south",
	"Numpad1": "southwest",
	"Numpad4": "west",
	"Numpad7": "northwest",
	"Numpad5": "look",
	"Numpad-": "up",
	"Numpad+": "down"
};

/** Names a key press. A letter is named by the keyboard layout, and any other key by its physical position. */
function nameOf({ key, code, ctrlKey, altKey, shiftKey }: KeyboardEvent): string | null {
	const sign = NUMBER_PAD_SIGNS[code];
	const bare = /^[a-z]$/i.test(key) ? key : sign ? `Numpad${sign}` : code.replace(/^(Key|Digit)/, "");
	return keyName(`${ctrlKey ? "Ctrl+" : ""}${altKey ? "Alt+" : ""}${shiftKey ? "Shift+" : ""}${bare}`);
}

interface Options {
	readonly session: Session;
	readonly buttons: readonly CommandButton[];
	readonly field: RefObject<TextInput | null>;
	readonly onCommand: (commands: string) => void;
}

/** Handles a browser's keyboard: buttons' shortcuts, walking with the number pad, and sending typing to the command field wherever the focus is. */
export function useGameKeys({ session, buttons, field, onCommand }: Options): void {
	function commandsFor(name: string): string | undefined {
		const isTyping = name.startsWith("Numpad") && (viewOf(session).draft.getState() !== "" || session.isOutOfPlay());
		return isTyping ? undefined : buttons.find(button => button.key === name)?.body ?? WALKS[name];
	}

	usePageKeys(event => {
		const inOtherField = event.target instanceof HTMLInputElement && !Object.is(event.target, field.current);
		if (inOtherField || event.metaKey || event.isComposing || session.passwordPrompt.get() || useOpenDialogs.getState() > 0) {
			return;
		}
		const isAltGraph = event.getModifierState("AltGraph");
		const name = isAltGraph ? null : nameOf(event);
		const commands = name === null ? undefined : commandsFor(name);
		if (commands !== undefined) {
			event.preventDefault();
			event.stopPropagation();

			// Key repeats are ignored, because a held key would flood the game.
			if (!event.repeat) {
				onCommand(commands);
			}
		}
		else if (/^\S$/.test(event.key) && (!event.ctrlKey || isAltGraph)) {
			field.current?.focus();
		}
	});
}
