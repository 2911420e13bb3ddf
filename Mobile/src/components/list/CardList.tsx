import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { COLUMN, SPACE } from "@/theme/Tokens";

export interface CardListProps<Item> {
	items: readonly Item[];
	keyOf: (item: Item) => string;
	renderItem: (item: Item, index: number) => ReactElement;
	header?: ReactNode;
	footer?: ReactNode;
	ref?: Ref<FlashListRef<Item>>;
}

/** FlashList's scroll anchoring is off, so that an item added or moved to the top comes into view. */
const KEEP_OFFSET = { disabled: true };

export function CardListRow({ children }: { children: ReactNode }): ReactNode {
	return <View style={styles.row}>{children}</View>;
}

/** A virtualised column of cards that fills its parent. */
export function CardList<Item>({ items, keyOf, renderItem, header, footer, ref }: CardListProps<Item>): ReactNode {
	return (
		<FlashList
			ref={ref}
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item, index }) => <CardListRow>{renderItem(item, index)}</CardListRow>}
			ListHeaderComponent={<View style={styles.top}>{header ? <CardListRow>{header}</CardListRow> : null}</View>}
			ListFooterComponent={<View style={styles.bottom}>{footer ? <CardListRow>{footer}</CardListRow> : null}</View>}
			maintainVisibleContentPosition={KEEP_OFFSET}
			keyboardShouldPersistTaps="handled"
		/>
	);
}

const styles = StyleSheet.create({
	row: { ...COLUMN, paddingHorizontal: SPACE.page, paddingVertical: SPACE.item / 2 },
	top: { paddingTop: SPACE.page - SPACE.item / 2 },
	bottom: { paddingBottom: SPACE.page - SPACE.item / 2 }
});
