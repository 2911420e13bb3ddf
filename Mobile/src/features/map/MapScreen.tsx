import type { Session } from "@mud-client/engine/client";
import { t } from "@mud-client/locales";
import { type RouteProp, useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { useLive } from "@/hooks/UseLive";
import { useSession } from "@/hooks/UseSession";
import { FloorView } from "./FloorView";
import { MapSettings } from "./MapSettings";
import { MoveBar } from "./MoveBar";
import { placeName } from "./Names";
import { NoRooms } from "./NoRooms";
import { RoomDialog } from "./RoomDialog";
import { RoomSearch } from "./RoomSearch";
import type { MapRoutes } from "./Routes";
import { useFloor } from "./UseFloor";
import { WalkBanner } from "./WalkBanner";

type MapView = "picture" | "list" | "search";

export function MapScreen({ route }: { route: RouteProp<MapRoutes, "Map"> }): ReactNode {
	const { goBack } = useNavigation();
	const session = useSession(route.params.sessionId);
	return session
		? <SessionMap session={session} onBack={goBack} />
		: <Screen title={t("map:title")} onBack={goBack}><EmptyState icon="map" title={t("map:empty.title")} /></Screen>;
}

export function SessionMap({ session, besideGame = false, onBack }: { session: Session; besideGame?: boolean; onBack: () => void }): ReactNode {
	const Frame = besideGame ? Panel : Screen;
	const { mapper } = session;
	const { map } = mapper;
	const { isFull } = useLive(map.overview);
	const position = useLive(mapper.position);
	const [view, setView] = useState<MapView>("picture");
	const [settingsOpen, setSettingsOpen] = useState(false);
	const [chosen, setChosen] = useState<{ readonly roomId: string; readonly isMoving: boolean } | null>(null);
	const room = chosen && map.room(chosen.roomId);
	const movingRoom = chosen?.isMoving ? room ?? undefined : undefined;
	const [floor, chooseFloor] = useFloor(mapper, movingRoom);
	const hereId = position.isCurrent ? position.roomId : null;
	const openRoom = (roomId: string): void => setChosen({ roomId, isMoving: false });
	const closeRoom = (): void => setChosen(null);
	const toggle = (other: MapView) => (): void => setView(view === other ? "picture" : other);

	function startMoving(roomId: string): void {
		setChosen({ roomId, isMoving: true });
		setView("picture");
	}

	function followWalk(): void {
		closeRoom();
		chooseFloor(null);
		setView(view === "search" ? "picture" : view);
	}

	return (
		<Frame
			fullWidth
			title={t("map:title")}
			subtitle={floor ? placeName(floor.area, floor.level) : undefined}
			onBack={onBack}
			banner={isFull && <Banner tone="warning" message={t("map:full")} />}
			actions={(
				<>
					{floor && <IconButton icon={view === "search" ? "close" : "search"} label={t(view === "search" ? "map:search.close" : "map:search.open")} onPress={toggle("search")} />}
					{floor && <IconButton icon={view === "list" ? "map" : "list"} label={t(view === "list" ? "map:showMap" : "map:showList")} onPress={toggle("list")} />}
					<IconButton icon="tune" label={t("map:settings.title")} onPress={() => setSettingsOpen(true)} />
				</>
			)}
		>
			{!floor && <NoRooms session={session} />}
			{floor && (view === "search"
				? <RoomSearch map={map} onOpenRoom={openRoom} />
				: <FloorView map={map} floor={floor} hereId={hereId} asList={view === "list"} onChoose={chooseFloor} onOpenRoom={openRoom} />)}
			{!besideGame && <WalkBanner session={session} showsLastLine />}
			{movingRoom && <MoveBar map={map} room={movingRoom} onDone={closeRoom} />}
			{settingsOpen && <MapSettings map={map} area={floor?.area} onChoose={chooseFloor} onClose={() => setSettingsOpen(false)} />}
			{room && !movingRoom && (
				<RoomDialog mapper={mapper} room={room} isHere={room.id === hereId} onMove={() => startMoving(room.id)} onGo={followWalk} onClose={closeRoom} />
			)}
		</Frame>
	);
}
