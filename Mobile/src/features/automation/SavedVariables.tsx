import type { SavedMap } from "@mud-client/engine/storage";
import { describeError } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { type ReactNode, useEffect, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { useClient } from "@/hooks/UseClient";

interface Props {
	profileId: string;
	children: (variables: SavedMap<Json>) => ReactNode;
}

/** Loads a profile's saved variables for its children. */
export function SavedVariables({ profileId, children }: Props): ReactNode {
	const { library } = useClient();
	const [loaded, setLoaded] = useState<{ profileId: string; variables?: SavedMap<Json>; failure?: string }>();
	useEffect(() => {
		let wanted = true;
		library.profileData(profileId).then(
			({ variables }) => wanted && setLoaded({ profileId, variables }),
			error => wanted && setLoaded({ profileId, failure: describeError(error) })
		);
		return () => {
			wanted = false;
		};
	}, [library, profileId]);

	if (loaded?.profileId !== profileId) {
		return null;
	}
	return loaded.variables ? children(loaded.variables) : <EmptyState icon="error" title={t("automation:variable.unreadable")} message={loaded.failure} />;
}
