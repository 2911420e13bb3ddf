import { zodResolver } from "@hookform/resolvers/zod";
import type { Mapper } from "@mud-client/engine/mapper/Mapper";
import { roomSchema } from "@mud-client/engine/mapper/RoomSchema";
import type { Room } from "@mud-client/engine/types/Records";
import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { Dialog } from "@/components/overlay/Dialog";
import { useClient } from "@/hooks/UseClient";
import { confirmDiscard } from "@/stores/Prompts";
import { describeExits, placeName, roomName } from "./Names";

interface Props {
	mapper: Mapper;
	room: Room;
	isHere: boolean;
	onClose: () => void;
}

export function RoomDialog({ mapper, room, isHere, onClose }: Props): ReactNode {
	const { control, formState: { isDirty }, handleSubmit, getValues, reset } = useForm({
		resolver: zodResolver(roomSchema),
		defaultValues: { note: room.note ?? "", weight: String(room.weight) }
	});
	const { library } = useClient();
	const [refusal, setRefusal] = useState<string | null>(null);

	const saveThen = (next: () => void) => () => void handleSubmit(async values => {
		if (isDirty) {
			mapper.map.annotate(room.id, values);
			reset(getValues());

			// Rooms are stored in batches, and what the player typed should not wait for one.
			await library.flush();
		}
		next();
	})();

	function go(): void {
		const start = mapper.walkTo(room.id);
		if (start === "walking") {
			onClose();
		}
		else {
			setRefusal(t(`map:walk.${start}`));
		}
	}

	async function cancel(): Promise<void> {
		if (!isDirty || await confirmDiscard()) {
			onClose();
		}
	}

	return (
		<Dialog
			title={roomName(room)}
			onClose={() => void cancel()}
			actions={(
				<>
					{refusal && <AppText role="alert" variant="label" colour="danger" style={styles.refusal}>{refusal}</AppText>}
					<Button kind="plain" label={t("app:cancel")} onPress={() => void cancel()} />
					<Button kind="secondary" label={t("app:save")} onPress={saveThen(onClose)} />
					<Button label={t("map:room.go")} onPress={saveThen(go)} style={styles.go} />
				</>
			)}
		>
			<AppText variant="secondary">{placeName(room.area, room.z)}</AppText>
			{isHere && <AppText variant="label" colour="accent">{t("map:room.here")}</AppText>}
			<AppText variant="secondary" colour="text">{describeExits(room, mapper.map)}</AppText>
			<TextField control={control} name="note" label={t("map:room.note")} autoCapitalize="sentences" />
			<TextField control={control} name="weight" label={t("map:room.weight")} hint={t("map:room.weightHint")} inputMode="numeric" />
		</Dialog>
	);
}

const styles = StyleSheet.create({
	// It stays with the buttons, where scrolling can't hide it.
	refusal: { width: "100%" },
	go: { flexGrow: 1 }
});
