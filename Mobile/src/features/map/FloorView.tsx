import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { lazySkia } from "@/platform/Skia";
import { ButtonStack } from "./ButtonStack";
import type { FloorProps } from "./FloorProps";
import { RoomList } from "./RoomList";

function Undrawn(props: FloorProps): ReactNode {
	return (
		<>
			<Banner message={t("map:undrawn")} />
			<RoomList {...props} />
		</>
	);
}

const MapCanvas = lazySkia(() => import("./canvas/MapCanvas"), Undrawn);

/** Shows a floor as a picture or a list, with buttons for the levels above and below. */
export function FloorView({ asList, ...props }: FloorProps & { asList: boolean }): ReactNode {
	const { area, above, below } = props.floor;
	return (
		<View style={styles.fill}>
			{asList ? <RoomList {...props} /> : <MapCanvas {...props} />}
			{(above ?? below) !== undefined && (
				<ButtonStack side="left">
					<IconButton icon="up" label={t("map:levelUp")} disabled={above === undefined} onPress={() => props.onChoose({ area, level: above })} />
					<IconButton icon="down" label={t("map:levelDown")} disabled={below === undefined} onPress={() => props.onChoose({ area, level: below })} />
				</ButtonStack>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 }
});
