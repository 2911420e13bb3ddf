import { t } from "@mud-client/locales";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { confirmDelete } from "@/stores/Prompts";
import { Button } from "../Button";

/** The last row of an editor: asks, deletes what is being edited, and returns to the list. */
export function DeleteButton({ name, onDelete }: { name: string; onDelete: () => unknown }): ReactNode {
	const navigation = useNavigation();

	async function ask(): Promise<void> {
		if (await confirmDelete(name)) {
			await onDelete();
			navigation.goBack();
		}
	}

	return <Button kind="danger" icon="delete" label={t("app:delete")} onPress={() => void ask()} />;
}
