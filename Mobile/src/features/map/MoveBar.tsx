import type { GameMap } from "@mud-client/engine/map";
import type { Room } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { roomName } from "./Names";

const ARROWS = [["west", "left"], ["north", "collapse"], ["south", "expand"], ["east", "right"], ["up", "up"], ["down", "down"]] as const;

/** Arrow buttons that move one room across the map. Each press shows on the map at once. */
export function MoveBar({ map, room, onDone }: { map: GameMap; room: Room; onDone: () => void }): ReactNode {
	return (
		<>
			<Banner icon="drag" message={t("map:move.title", { room: roomName(room) })} action={{ label: t("map:move.done"), onPress: onDone }} />
			<View style={styles.arrows}>
				{ARROWS.map(([direction, icon]) => (
					<IconButton key={direction} icon={icon} label={t("map:move.towards", { direction })} onPress={() => map.move(room.id, direction)} />
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	arrows: { flexDirection: "row", justifyContent: "space-evenly" }
});
