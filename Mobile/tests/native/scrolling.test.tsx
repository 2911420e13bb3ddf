import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Platform, ScrollView } from "react-native";
import { passTime } from "./support/FakeTimers";
import { play } from "./support/Harness";

const scroller = () => within(screen.getByLabelText("Game output")).UNSAFE_getByType(ScrollView);

test("the output goes on following after a drag whose end is never reported", async () => {
	await play();
	await act(() => passTime(100));
	await act(async () => fireEvent(scroller(), "scrollBeginDrag"));
	const scrollToEnd = jest.mocked(scroller().instance.scrollToEnd).mockClear();
	await act(() => passTime(1500));

	// Android's first command may run before the layout that it is for.
	expect(scrollToEnd).toHaveBeenCalledTimes(Platform.OS === "android" ? 2 : 1);
});

test("only iOS keeps its scroll anchor while the output rests, since it would measure from a stale one later", async () => {
	await play();
	expect(scroller().props.maintainVisibleContentPosition !== undefined).toBe(Platform.OS === "ios");
});
