import { t } from "@mud-client/locales";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { showMenu } from "@/stores/Prompts";
import type { Action } from "@/types/Action";
import { IconButton } from "../IconButton";
import type { RowDrag } from "./UseRowDrag";

interface Props {
	name: string;
	index: number;
	count: number;
	drag: RowDrag;
	onMove: (from: number, to: number) => void;
}

const DRAG_SLOP = 4;

/** A row's grip. Dragging it moves the row. A tap, or a screen reader's actions, offers Move up and Move down. */
export function DragHandle({ name, index, count, drag, onMove }: Props): ReactNode {
	const dragged = useRef(false);
	const moves: Action[] = [
		...index > 0 ? [{ label: t("app:moveUp"), icon: "up", onPress: () => onMove(index, index - 1) } as const] : [],
		...index < count - 1 ? [{ label: t("app:moveDown"), icon: "down", onPress: () => onMove(index, index + 1) } as const] : []
	];
	const pan = Gesture.Pan()
		.runOnJS(true)
		.minDistance(DRAG_SLOP)
		.onBegin(() => {
			dragged.current = false;
		})
		.onStart(() => {
			dragged.current = true;
			drag.start(index);
		})
		.onUpdate(event => drag.move(event.translationY))
		.onEnd((_event, completed) => drag.end(completed));
	return (
		<GestureDetector gesture={pan}>
			<View collapsable={false}>
				<IconButton
					icon="drag"
					colour="muted"
					label={t("app:reorder", { name })}
					disabled={count < 2}
					accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
					onAccessibilityAction={event => moves.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()}
					onPress={() => {
						// A browser also fires a click at the end of a drag.
						if (!dragged.current) {
							showMenu({ title: name, actions: moves });
						}
						dragged.current = false;
					}}
				/>
			</View>
		</GestureDetector>
	);
}
