import { PRACTICE_PROFILE } from "@mud-client/engine/client";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** Everything that can have rules and variables of its own: the saved profiles, then the practice world. */
export function useServerOptions(): { value: string; label: string }[] {
	return [...useLive(useClient().library.profiles.items), PRACTICE_PROFILE].map(({ id, name }) => ({ value: id, label: name }));
}
