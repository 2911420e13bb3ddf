import { t } from "@mud-client/locales";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { CardList } from "@/components/list/CardList";
import { TOUCH_TARGET } from "@/theme/Tokens";
import { distanceBetween } from "./Distance";
import type { FloorProps } from "./FloorProps";
import { describeExits, roomName } from "./Names";

/** Lists the floor's rooms, nearest first. This is the map for players who use a screen reader or a keyboard. */
export function RoomList({ map, floor, hereId, onOpenRoom }: FloorProps): ReactNode {
	const rooms = useMemo(() => [...floor.rooms].sort((a, b) => distanceBetween(a, floor.focus) - distanceBetween(b, floor.focus)), [floor]);
	return (
		<CardList
			items={rooms}
			keyOf={room => room.id}
			footer={<View style={styles.underLevelButtons} />}
			renderItem={room => (
				<Card
					title={roomName(room)}
					icon={room.id === hereId ? "centre" : "room"}
					caption={[room.id === hereId ? t("map:room.here") : "", describeExits(room, map), room.note ?? ""]}
					onPress={() => onOpenRoom(room.id)}
				/>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	underLevelButtons: { height: 2 * TOUCH_TARGET }
});
