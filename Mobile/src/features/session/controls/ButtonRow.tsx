import type { CommandButton } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isTouchScreen } from "@/platform/Pointer";
import { Key, KeyRow } from "./Key";

const HOLD_ACTIONS = [{ name: "longpress", label: t("controls:hold") }];

interface Props {
	buttons: readonly CommandButton[];
	onCommand: (commands: string) => void;
}

export const ButtonRow = memo(function ButtonRow({ buttons, onCommand }: Props): ReactNode {
	return (
		<KeyRow label={t("controls:buttons")}>
			{buttons.map(({ id, label, body, holdBody, key }) => {
				const hold = holdBody === undefined ? undefined : () => onCommand(holdBody);
				return (
					<Key
						key={id}
						look="button"
						label={label}
						face={key === undefined || isTouchScreen() ? label : t("controls:withKey", { label, key })}
						onPress={() => onCommand(body)}
						onLongPress={hold}
						accessibilityActions={hold && HOLD_ACTIONS}
						onAccessibilityAction={hold}
						style={styles.button}
					/>
				);
			})}
		</KeyRow>
	);
});

const styles = StyleSheet.create({
	button: { flexGrow: 1, maxWidth: 160 }
});
