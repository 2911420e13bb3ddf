import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScrollView, StyleSheet } from "react-native";
import { aPlugin } from "@mud-client/engine/tests/support/SampleRecords";
import { documentPicker, phone, shareSheet } from "./support/FakePhone";
import { fill, mountApp, press } from "./support/Harness";

async function openPlugins() {
	const client = await mountApp();
	await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Plugins" })));
	return client;
}

const source = () => screen.getByLabelText("Source");

/** A phone reports its new text, and then its caret. */
async function typed(text: string) {
	await fill("Source", text);
	await act(async () => fireEvent(source(), "selectionChange", { nativeEvent: { selection: { start: text.length, end: text.length } } }));
}

async function pick(uri: string) {
	const assets = [{ uri, name: "shared.lua", size: phone.files.get(uri)!.length, lastModified: 0 }];
	documentPicker.mockResolvedValueOnce({ canceled: false, assets });
	await press("Import");
}

test("the editor corrects nothing, undoes smart punctuation, and keeps its caret after amending a key", async () => {
	const client = await openPlugins();
	await press("New plugin");
	expect(source().props).toMatchObject({ multiline: true, autoCorrect: false, autoCapitalize: "none", spellCheck: false, smartInsertDelete: false });

	await typed("do -");
	await typed("do —");
	await typed("do --\n");
	expect(source().props).toMatchObject({ value: "do --\n  ", selection: { start: 8, end: 8 } });
	await typed("do --\n  ech");
	expect(source().props.selection).toBeUndefined();
	await press("echo");
	await typed("do --\n  echo(“");
	await press('"');
	await press(")");

	await fill("Name", "Mine");
	await press("Save");
	expect(client.library.plugins.items.get()).toMatchObject([{ name: "Mine", source: 'do --\n  echo("")', enabled: false }]);
	expect(client.library.preferences.size).toBe(0);
});

test("a long file is coloured only around the view", async () => {
	await openPlugins();
	await press("New plugin");
	await fill("Source", Array.from({ length: 2000 }, (_, index) => `-- line ${index + 1}`).join("\n"));
	const coloured = (pattern: RegExp) => screen.queryAllByText(pattern, { includeHiddenElements: true }).length;
	expect(coloured(/^-- line 1000$/)).toBe(0);

	const { height } = StyleSheet.flatten(source().props.style);
	const sheet = screen.UNSAFE_getAllByType(ScrollView).find(view => view.props.onScroll && !view.props.horizontal)!;
	await act(async () => fireEvent.scroll(sheet, { nativeEvent: { contentOffset: { x: 0, y: height / 2 } } }));
	expect(coloured(/^-- line 1000$/)).toBeGreaterThan(0);
	expect(coloured(/^-- line \d+$/)).toBeLessThan(200);
});

test("an export goes to the share sheet, and importing it asks before it replaces the plugin", async () => {
	const { library } = await openPlugins();
	await act(async () => library.plugins.save(aPlugin({ name: "A/B" })));
	await press("Options for A/B");
	await press("Export");
	expect(shareSheet).toHaveBeenCalledWith("file:///cache/A B.lua", expect.anything());

	await pick("file:///cache/A B.lua");
	await press("Replace");
	expect(library.plugins.items.get()).toMatchObject([{ id: "plugin", name: "A/B", source: '-- name: A/B\necho("hello")', enabled: false }]);
});

test("a picked file that is not text is refused", async () => {
	const { library } = await openPlugins();
	phone.files.set("file:///picture", Uint8Array.of(0xff, 0xd8, 0xff));
	await pick("file:///picture");
	await screen.findByText(/Nothing was imported.*UTF-8/);
	expect(library.plugins.items.get()).toEqual([]);
});

test("the settings form stores a server's own values, and Reset takes them back", async () => {
	const client = await openPlugins();
	await act(async () => client.plugins.save(aPlugin({ source: "-- setting: pause number 2 Seconds to wait" })));
	const stored = () => Object.values(client.library.plugins.get("plugin")!.settings!);
	await press("Settings of Greeter");
	await fill("Seconds to wait", "0,5");
	await press("Save");
	expect(stored()).toEqual([{ pause: 0.5 }]);

	await press("Settings of Greeter");
	await press("Reset to the defaults");
	await press("Save");
	expect(stored()).toEqual([{}]);
});
