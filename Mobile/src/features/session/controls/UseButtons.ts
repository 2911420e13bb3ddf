import type { Session } from "@mud-client/engine/client";
import type { CommandButton } from "@mud-client/engine/storage";
import { useMemo } from "react";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** The buttons that are switched on for a session's server, in order. */
export function useButtons({ profileId }: Session): readonly CommandButton[] {
	const all = useLive(useClient().library.buttons.items);
	return useMemo(() => all.filter(button => button.enabled && (button.profileId ?? profileId) === profileId), [all, profileId]);
}
