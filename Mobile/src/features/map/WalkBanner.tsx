import type { Mapper } from "@mud-client/engine/mapper/Mapper";
import { t } from "@mud-client/locales";
import { type ReactNode, useEffect } from "react";
import { Banner } from "@/components/Banner";
import { useLive } from "@/hooks/UseLive";
import { showToast } from "@/stores/Toasts";
import { roomName } from "./Names";

/** Shows a walk while it lasts, and says how it ended. */
export function WalkBanner({ mapper }: { mapper: Mapper }): ReactNode {
	const progress = useLive(mapper.progress);
	useEffect(() => mapper.walkEnded.on(end => {
		if (end !== "cancelled") {
			showToast({ message: t(`map:walk.${end}`), tone: end === "arrived" ? "info" : "danger" });
		}
	}), [mapper]);
	return progress && (
		<Banner
			icon="walk"
			message={t("map:walk.progress", { room: roomName(mapper.map.room(progress.destinationId)!), count: progress.stepsLeft })}
			action={{ label: t("map:walk.stop"), onPress: () => mapper.cancelWalk() }}
		/>
	);
}
