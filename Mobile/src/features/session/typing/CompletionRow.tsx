import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type ReactNode, type RefObject, useMemo } from "react";
import type { TextInput } from "react-native";
import { useStore } from "zustand";
import { useKeyboardHeight } from "@/hooks/UseKeyboardHeight";
import { useLive, usePacedLive } from "@/hooks/UseLive";
import { isTouchScreen } from "@/platform/Pointer";
import { viewOf } from "@/stores/SessionViews";
import { Key, KeyRow } from "../controls/Key";

interface Props {
	session: Session;
	field: RefObject<TextInput | null>;
}

/** Suggestions only update when the typed text changes, not when the game's text does, so that none moves from under a finger. */
function Offers({ session, field, typed }: Props & { typed: string }): ReactNode {
	const masked = usePacedLive(session.masksInput);
	const history = useLive(session.history);

	// eslint-disable-next-line react-hooks/exhaustive-deps -- The session reads its own history.
	const offers = useMemo(() => masked ? [] : session.complete(typed), [session, typed, masked, history]);

	function take(text: string): void {
		viewOf(session).draft.setState(text);
		field.current?.focus();
	}

	return (
		<KeyRow key={typed} label={t("controls:completions")}>
			{offers.map(({ label, text }) => <Key key={text} look="offer" label={label} onPress={() => take(text)} />)}
		</KeyRow>
	);
}

/** Shown on a touch screen for as long as the player types. With an empty field it offers the last commands. */
export function CompletionRow({ session, field }: Props): ReactNode {
	const typed = useStore(viewOf(session).draft);
	const isKeyboardOpen = useKeyboardHeight() > 0;
	return (isKeyboardOpen || (typed !== "" && isTouchScreen())) && <Offers session={session} field={field} typed={typed} />;
}
