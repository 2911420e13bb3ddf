import type { NavigationProp } from "@react-navigation/native";
import { create } from "zustand";

type Visit = (navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">) => void;

/** A requested navigation waits here until the screens are mounted. Android may have unmounted them while the sessions kept running. */
export const usePendingVisit = create<{ visit: Visit | null }>(() => ({ visit: null }));

export const useShownScreen = create<string | null>(() => null);

/** Whether the editor in front holds changes that leaving it would lose. */
export const useHasUnsavedEdits = create<boolean>(() => false);

/** Goes to another screen from outside the screens: from a toast, a notification or a link. */
export function requestVisit(visit: Visit): void {
	usePendingVisit.setState({ visit });
}
