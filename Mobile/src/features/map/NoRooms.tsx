import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/EmptyState";
import { ExampleOffer } from "@/features/plugins/parts/ExampleOffer";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** The empty map, which says why it is empty. */
export function NoRooms({ session }: { session: Session }): ReactNode {
	const { autoMap } = useLive(useClient().library.settings);
	const { isLoading } = useLive(session.mapper.map.overview);
	const hasRoomData = useLive(session.mapper.hasRoomData);
	if (isLoading) {
		return <EmptyState icon="map" title={t("map:empty.loading")} />;
	}
	const reason = hasRoomData ? "map:empty.message" : "map:empty.noRoomData";
	return (
		<EmptyState icon="map" title={t("map:empty.title")} message={t(autoMap ? reason : "map:empty.autoMapOff")}>
			{autoMap && !hasRoomData && <ExampleOffer example="map" profileId={session.profileId} />}
		</EmptyState>
	);
}
