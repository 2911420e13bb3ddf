import { type Session, splitLines } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type RefObject, useEffect, useEffectEvent } from "react";
import { Platform, type TextInput } from "react-native";
import { confirm } from "@/stores/Prompts";

const LINE_BREAK = /[\r\n]/;
const OUTER_LINE_BREAKS = /^[\r\n]+|[\r\n]+$/g;

interface Options {
	readonly session: Session;
	readonly field: RefObject<TextInput | null>;
	readonly setText: (text: string) => void;
	readonly onSent: () => void;
}

/**
 * Returns the command field's change handler. Pasted lines are sent as written once the player confirms.
 * The question doesn't show them, because one may be a password.
 */
export function usePastedLines({ session, field, setText, onSent }: Options): (text: string) => void {
	async function offer(text: string, count: number): Promise<void> {
		if (await confirm({ title: t("session:paste.title", { count }), message: t("session:paste.message"), confirmLabel: t("session:paste.confirm") })) {
			setText("");
			session.submitAsWritten(text);
			onSent();
		}
		field.current?.focus();
	}

	function change(changed: string): void {
		const text = changed.replace(OUTER_LINE_BREAKS, "");
		if (LINE_BREAK.test(text)) {
			void offer(text, splitLines(text).length);
		}
		else {
			setText(text);
		}
	}

	// The paste event is read directly, because a browser turns line breaks into spaces before the field reports a change.
	const paste = useEffectEvent((event: ClipboardEvent) => {
		const pasted = event.clipboardData?.getData("text/plain") ?? "";
		const { value, selectionStart, selectionEnd } = event.target as HTMLInputElement;
		if (LINE_BREAK.test(pasted)) {
			event.preventDefault();
			change(value.slice(0, selectionStart ?? value.length) + pasted + value.slice(selectionEnd ?? value.length));
		}
	});
	useEffect(() => {
		if (Platform.OS !== "web") {
			return undefined;
		}
		const listener = (event: ClipboardEvent): void => {
			if (Object.is(event.target, field.current)) {
				paste(event);
			}
		};
		document.addEventListener("paste", listener);
		return () => document.removeEventListener("paste", listener);
	}, [field]);

	return change;
}
