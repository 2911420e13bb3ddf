import type { GameMap } from "@mud-client/engine/map";
import { t } from "@mud-client/locales";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Input } from "@/components/Input";
import { CardList } from "@/components/list/CardList";
import { useLive } from "@/hooks/UseLive";
import { COLUMN, SPACE } from "@/theme/Tokens";
import { describeExits, placeName, roomName } from "./Names";

const MAX_RESULTS = 100;

/** Finds rooms of any area by name or note. */
export function RoomSearch({ map, onOpenRoom }: { map: GameMap; onOpenRoom: (roomId: string) => void }): ReactNode {
	const [typed, setTyped] = useState("");
	const wanted = useDeferredValue(typed.trim());
	const overview = useLive(map.overview);

	// `overview` is a new object after every change to the map, so depending on it refreshes the results after an edit.
	const rooms = useMemo(() => wanted && overview.areas.length > 0 ? map.find(wanted, MAX_RESULTS) : [], [map, overview, wanted]);
	return (
		<>
			<View style={styles.field}>
				<Input autoFocus label={t("map:search.field")} placeholder={t("map:search.field")} value={typed} onChangeText={setTyped} />
			</View>
			{wanted && rooms.length === 0
				? <EmptyState icon="search" title={t("map:search.none")} />
				: (
						<CardList
							items={rooms}
							keyOf={room => room.id}
							footer={rooms.length === MAX_RESULTS && <AppText variant="caption">{t("map:search.more", { count: MAX_RESULTS })}</AppText>}
							renderItem={room => (
								<Card
									title={roomName(room)}
									icon="room"
									caption={[placeName(room.area, room.z), describeExits(room, map), room.note ?? ""]}
									onPress={() => onOpenRoom(room.id)}
								/>
							)}
						/>
					)}
		</>
	);
}

const styles = StyleSheet.create({
	field: { ...COLUMN, paddingHorizontal: SPACE.page, paddingTop: SPACE.item }
});
