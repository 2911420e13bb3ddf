import { t } from "@mud-client/locales";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/Tokens";
import { Button } from "../Button";

export interface FollowListProps<Item> {
	/** The list's accessible name. */
	label: string;

	/** Oldest first. */
	items: readonly Item[];
	keyOf: (item: Item, index: number) => string;
	renderItem: (item: Item) => ReactElement;
}

const FROM_BOTTOM = { startRenderingFromBottom: true };

/** Follows its last item until the player scrolls up, then holds still and offers a button back. */
export function FollowList<Item>({ label, items, keyOf, renderItem }: FollowListProps<Item>): ReactNode {
	const list = useRef<FlashListRef<Item>>(null);
	const last = useRef({ offset: 0, height: 0 });
	const [held, setHeld] = useState<readonly Item[] | null>(null);
	const follow = (): void => void (held ?? list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }));
	useLayoutEffect(follow);
	return (
		<View role="region" aria-label={label} style={styles.fill} onLayout={follow}>
			<FlashList
				ref={list}
				data={held ?? items}
				keyExtractor={keyOf}
				renderItem={({ item }) => renderItem(item)}
				maintainVisibleContentPosition={FROM_BOTTOM}
				onContentSizeChange={follow}
				onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
					const atBottom = contentSize.height - layoutMeasurement.height - contentOffset.y < 8;
					if (atBottom) {
						setHeld(null);
					}
					else if (contentOffset.y < last.current.offset && contentSize.height >= last.current.height) {
						setHeld(held ?? items);
					}
					last.current = { offset: contentOffset.y, height: contentSize.height };
				}}
			/>
			{held && <Button icon="down" label={t("app:latest")} onPress={() => setHeld(null)} style={styles.latest} />}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	latest: { position: "absolute", right: SPACE.card, bottom: SPACE.card }
});
