import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type RouteProp, useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ReorderList } from "@/components/list/ReorderList";
import { SessionPanel } from "@/components/SessionPanel";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { EmptyGaugesOffer } from "./EmptyGaugesOffer";
import { Gauge } from "./Gauge";
import type { GaugesRoutes } from "./Routes";

function GaugeList({ session }: { session: Session }): ReactNode {
	const { gauges } = useClient().library;
	const navigation = useNavigation();
	const readings = useLive(session.gauges);
	const rows = useMemo(() => readings.map(reading => ({ id: reading.bar.id, reading })), [readings]);
	if (rows.length === 0) {
		return <EmptyState icon="gauges" title={t("gauges:empty")} message={t("gauges:about")} />;
	}
	return (
		<ReorderList
			items={rows}
			nameOf={({ reading }) => reading.bar.label}
			onReorder={ids => gauges.reorder(ids)}
			renderItem={({ id, reading }, handle) => (
				<Card
					title={reading.bar.label}
					caption={[t("gauges:amount", { value: reading.bar.valueVar, max: reading.bar.maxVar }), t("gauges:thresholdSummary", reading.bar.thresholds)]}
					leading={handle}
					onPress={() => navigation.navigate("GaugeEditor", { profileId: session.profileId, id })}
				>
					<Gauge reading={reading} hideLabel />
				</Card>
			)}
		/>
	);
}

export function GaugesScreen({ route }: { route: RouteProp<GaugesRoutes, "Gauges"> }): ReactNode {
	const navigation = useNavigation();
	return (
		<SessionPanel
			sessionId={route.params.sessionId}
			title={t("gauges:title")}
			actions={({ profileId }) => <Button icon="add" label={t("app:add")} onPress={() => navigation.navigate("GaugeEditor", { profileId })} />}
		>
			{session => <><EmptyGaugesOffer session={session} /><GaugeList session={session} /></>}
		</SessionPanel>
	);
}
