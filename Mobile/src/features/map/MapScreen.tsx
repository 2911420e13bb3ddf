import type { Mapper } from "@mud-client/engine/mapper/Mapper";
import { t } from "@mud-client/locales";
import { type RouteProp, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import { useSession } from "@/hooks/UseSession";
import { FloorView } from "./FloorView";
import { MapSettings } from "./MapSettings";
import { placeName } from "./Names";
import { RoomDialog } from "./RoomDialog";
import type { MapRoutes } from "./Routes";
import { useFloor } from "./UseFloor";
import { WalkBanner } from "./WalkBanner";

export function MapScreen({ route }: { route: RouteProp<MapRoutes, "Map"> }): ReactNode {
	const { goBack } = useNavigation();
	const session = useSession(route.params.sessionId);
	return session
		? <SessionMap mapper={session.mapper} onBack={goBack} />
		: <Screen title={t("map:title")} onBack={goBack}><NoRooms /></Screen>;
}

function NoRooms(): ReactNode {
	const { autoMap } = useLive(useClient().library.settings);
	return <EmptyState icon="map" title={t("map:empty.title")} message={t(autoMap ? "map:empty.message" : "map:empty.autoMapOff")} />;
}

function SessionMap({ mapper, onBack }: { mapper: Mapper; onBack: () => void }): ReactNode {
	const { areas, isFull } = useLive(mapper.map.overview);
	const position = useLive(mapper.position);
	const [floor, chooseFloor] = useFloor(mapper);
	const [asList, setAsList] = useState(false);
	const [settingsOpen, setSettingsOpen] = useState(false);
	const [openRoomId, setOpenRoomId] = useState<string | null>(null);
	const hereId = position.isCurrent ? position.roomId : null;
	const openRoom = openRoomId === null ? undefined : mapper.map.room(openRoomId);

	return (
		<Screen
			fullWidth
			title={t("map:title")}
			subtitle={floor ? placeName(floor.area, floor.level) : undefined}
			onBack={onBack}
			banner={isFull && <Banner tone="warning" message={t("map:full")} />}
			actions={(
				<>
					{floor && <IconButton icon={asList ? "map" : "list"} label={t(asList ? "map:showMap" : "map:showList")} onPress={() => setAsList(!asList)} />}
					<IconButton icon="tune" label={t("map:settings.title")} onPress={() => setSettingsOpen(true)} />
				</>
			)}
		>
			{floor
				? <FloorView map={mapper.map} floor={floor} hereId={hereId} asList={asList} onChoose={chooseFloor} onOpenRoom={setOpenRoomId} />
				: <NoRooms />}
			<WalkBanner mapper={mapper} />
			{settingsOpen && <MapSettings areas={areas} area={floor?.area} onChoose={chooseFloor} onClose={() => setSettingsOpen(false)} />}
			{openRoom && <RoomDialog mapper={mapper} room={openRoom} isHere={openRoom.id === hereId} onClose={() => setOpenRoomId(null)} />}
		</Screen>
	);
}
