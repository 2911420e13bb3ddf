import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { confirmDiscard } from "@/stores/Prompts";
import { useHasUnsavedEdits, usePendingVisit } from "@/stores/Visits";

/** Carries out requested visits, and asks first if one would close an editor with changes. */
export function Visits(): null {
	const navigation = useNavigation();
	const { visit } = usePendingVisit();
	useEffect(() => {
		if (visit) {
			usePendingVisit.setState({ visit: null });
			void (useHasUnsavedEdits.getState() ? confirmDiscard() : Promise.resolve(true)).then(mayLeave => mayLeave && visit(navigation));
		}
	}, [visit, navigation]);
	return null;
}
