import { describeError } from "@mud-client/engine/utils";
import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useBackButton } from "@/hooks/UseBackButton";
import { confirmDiscard } from "@/stores/Prompts";
import { useHasUnsavedEdits } from "@/stores/Visits";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Screen, type ScreenProps } from "../Screen";

export interface EditorScreenProps extends Omit<ScreenProps, "onBack" | "leading"> {
	/** Whether leaving would lose something that was typed. */
	dirty: boolean;

	/** Returns true to close the editor, or false to keep it open. A thrown error is shown, and also keeps it open. */
	onSave: () => boolean | Promise<boolean>;

	/** Called when the player leaves without saving. */
	onDiscard?: () => void;
}

/** A screen with Save and Cancel, which asks before it discards changes. */
export function EditorScreen({ dirty, onSave, onDiscard, actions, banner, ...screen }: EditorScreenProps): ReactNode {
	const navigation = useNavigation();
	const [failure, setFailure] = useState<string | null>(null);
	const saving = useRef(false);

	async function save(): Promise<void> {
		if (saving.current) {
			return;
		}
		saving.current = true;
		setFailure(null);
		try {
			if (await onSave()) {
				navigation.goBack();
				return;
			}
		}
		catch (error) {
			setFailure(describeError(error));
		}
		saving.current = false;
	}

	async function cancel(): Promise<void> {
		if (!dirty || await confirmDiscard()) {
			onDiscard?.();
			navigation.goBack();
		}
	}

	useBackButton(() => void cancel());
	useEffect(() => {
		useHasUnsavedEdits.setState(dirty);
		return () => useHasUnsavedEdits.setState(false);
	}, [dirty]);

	return (
		<Screen
			{...screen}
			leading={<Button kind="plain" label={t("app:cancel")} onPress={() => void cancel()} />}
			actions={<>{actions}<Button label={t("app:save")} onPress={() => void save()} /></>}
			banner={<>{failure !== null && <Banner tone="danger" title={t("app:saveFailed")} message={failure} />}{banner}</>}
		/>
	);
}
