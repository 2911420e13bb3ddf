import { zodResolver } from "@hookform/resolvers/zod";
import { splitCommands } from "@mud-client/engine/client";
import type { Mapper } from "@mud-client/engine/map";
import type { Room } from "@mud-client/engine/storage";
import { roomSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { Dialog } from "@/components/overlay/Dialog";
import { useClient } from "@/hooks/UseClient";
import { confirmDelete, confirmDiscard } from "@/stores/Prompts";
import { SPACE } from "@/theme/Tokens";
import { describeExits, placeName, roomName } from "./Names";

interface Props {
	mapper: Mapper;
	room: Room;
	isHere: boolean;
	onMove: () => void;

	/** Called when a walk to the room has started. */
	onGo: () => void;
	onClose: () => void;
}

export function RoomDialog({ mapper, room, isHere, onMove, onGo, onClose }: Props): ReactNode {
	const { library } = useClient();
	const separator = library.settings.get().commandSeparator;

	// The exits are fixed when the form opens. The game may report different ones later, and each field must stay with its exit.
	const [exits] = useState(room.exits);
	const [showsCommands, setShowsCommands] = useState(exits.some(exit => exit.commands));
	const [refusal, setRefusal] = useState<string | null>(null);
	const { control, formState: { isDirty }, handleSubmit, getValues, reset } = useForm({
		resolver: zodResolver(roomSchema),
		defaultValues: {
			note: room.note ?? "",
			weight: String(room.weight),
			commands: exits.map(({ commands = [] }) => commands.map(command => command.replaceAll(separator, `\\${separator}`)).join(separator))
		}
	});

	const saveThen = (next: () => void) => () => void handleSubmit(async ({ commands, ...values }) => {
		if (isDirty) {
			const byDirection = new Map(exits.map(({ direction }, index) => [direction, splitCommands(commands[index]!, separator).filter(Boolean)]));
			mapper.map.edit(room.id, { ...values, commands: byDirection });
			reset(getValues());

			// Rooms are normally saved in batches, but the player's edits are saved at once.
			await library.flush();
		}
		next();
	})();

	function go(): void {
		const start = mapper.walker.walkTo(room.id);
		if (start === "walking") {
			onGo();
		}
		else {
			setRefusal(t(`map:walk.${start}`));
		}
	}

	async function remove(): Promise<void> {
		if (await confirmDelete(roomName(room), t("map:room.deleteMessage"))) {
			mapper.map.delete([room]);
			onClose();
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
					<Button label={t("map:room.go")} onPress={saveThen(go)} style={styles.grows} />
				</>
			)}
		>
			<AppText variant="secondary">{placeName(room.area, room.z)}</AppText>
			{isHere && <AppText variant="label" colour="accent">{t("map:room.here")}</AppText>}
			<AppText variant="secondary" colour="text">{describeExits(room, mapper.map)}</AppText>
			<TextField control={control} name="note" label={t("map:room.note")} autoCapitalize="sentences" />
			<TextField control={control} name="weight" label={t("map:room.weight")} hint={t("map:room.weightHint")} inputMode="numeric" />
			{showsCommands && exits.map(({ direction }, index) => (
				<TextField
					key={direction}
					code
					control={control}
					name={`commands.${index}`}
					label={t("map:room.commandsFor", { direction })}
					placeholder={direction}
					hint={index === 0 ? t("map:room.commandsHint", { example: `open door${separator}${direction}` }) : undefined}
				/>
			))}
			{!showsCommands && exits.length > 0 && <Button kind="secondary" icon="room" label={t("map:room.commands")} onPress={() => setShowsCommands(true)} />}
			<View style={styles.row}>
				<Button kind="secondary" icon="drag" label={t("map:room.move")} onPress={saveThen(onMove)} style={styles.grows} />
				<Button kind="secondary" icon="delete" label={t("app:delete")} onPress={() => void remove()} style={styles.grows} />
			</View>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	// The error sits with the buttons, where scrolling can't hide it.
	refusal: { width: "100%" },
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.item },
	grows: { flexGrow: 1 }
});
