import { expect, it, jest } from "@jest/globals";
import { SqliteDatabase } from "@mud-client/engine/tests/support/SqliteDatabase";
import { screen, waitFor } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { setPrompt } from "@/stores/Prompts";
import { documentPicker, phone, shareSheet } from "./support/FakePhone";
import { addProfile, mountApp, press, startApp } from "./support/Harness";

jest.mock("expo", () => ({ ...jest.requireActual<object>("expo"), reloadAppAsync: jest.fn() }));

it("a server's export goes to the share sheet, and comes back after the database is damaged", async () => {
	await mountApp();
	await addProfile("Café/1", { "Character name": "Wren", "Password": "hunter2" });
	await press("Options for Café/1");
	await press("Export");
	await waitFor(() => expect(shareSheet).toHaveBeenCalled());
	const [uri] = shareSheet.mock.lastCall!;
	expect(uri).toMatch(/^file:\/\/\/cache\/Café 1 \d{4}-\d\d-\d\d\.jsonl$/);
	expect(phone.files.get(uri)!.toString()).not.toContain("hunter2");
	screen.unmount();

	await phone.database.exec("DROP TABLE timers");
	phone.files.set("file:///documents/SQLite/mud-client.db", Buffer.from("damaged"));
	await startApp();
	await screen.findByText("Your saved data can't be read");
	phone.database = new SqliteDatabase();
	documentPicker.mockResolvedValue({ canceled: false, assets: [{ name: "mine.jsonl", uri, lastModified: 0 }] });
	await press("Set aside and import a file");
	await screen.findByText("• Café/1 (game.test:4000)");
	expect([...phone.files.keys()]).toEqual([uri, expect.stringMatching(/SQLite\/mud-client-damaged-\d+\.db$/)]);
	expect(await phone.database.all("SELECT * FROM profiles", [])).toEqual([]);

	await press("Import");
	await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
	screen.unmount();

	// A real reload forgets the dialog.
	setPrompt(null);
	await mountApp();
	await screen.findByText("Café/1");
	await screen.findByText("Imported mine.jsonl");
});
