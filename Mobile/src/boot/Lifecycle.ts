import { Client } from "@mud-client/engine/client";
import { Library, StorageError, takeRestartNote } from "@mud-client/engine/storage";
import { reviewRules } from "@mud-client/engine/validation";
import type { SQLiteDatabase } from "expo-sqlite";
import { createStore } from "zustand";
import { deliverAlerts } from "@/features/alerts/AlertDelivery";
import { settleSettingDrafts } from "@/features/settings/SettingDrafts";
import { setDatabaseAside } from "@/platform/DatabaseFile";
import { guardDrawing } from "@/features/widgets/DrawingGuard";
import { openDevice } from "@/platform/Device";
import { asDatabase, openSqlite } from "@/platform/Sqlite";
import { StartError } from "@/platform/StartError";
import type { Device } from "@/platform/Types";
import { watchUncaught } from "@/platform/Uncaught";
import { showToast } from "@/stores/Toasts";
import { errorDetails } from "./ErrorDetails";
import { followForeground } from "./Foreground";
import { keepScreenAwake } from "./ScreenAwake";
import { stayConnected } from "./StayConnected";

/** A database that hangs must not keep the crash screen from appearing. */
const LONGEST_SAVE_MS = 5000;

export type StopReason = "crashed" | "crashedUnsaved" | "otherTab" | StorageError["kind"] | StartError["kind"];

/** What can be done about a damaged database. */
export interface Recovery {
	readonly copies: Device["copies"];

	/** Sets the database aside and starts the app on a new one. Resolves to null if that fails too. */
	startAgain(): Promise<Client | null>;
}

export type Phase
	= | { readonly name: "starting" | "saving" }
		| { readonly name: "running"; readonly client: Client }
		| { readonly name: "stopped"; readonly reason: StopReason; readonly details: string | null; readonly recovery?: Recovery };

/** Ends every session, so that nothing plays on unseen, and tells whether all data was saved. */
async function shutDown(client: Client): Promise<boolean> {
	for (const session of client.sessions.get()) {
		try {
			client.closeSession(session);
		}
		catch {
			// This may be the session that crashed. Its error is ignored so that the data is still saved.
		}
	}
	let timer: ReturnType<typeof setTimeout> | undefined;
	const saved = await Promise.race([client.library.flush(), new Promise<boolean>(resolve => {
		timer = setTimeout(() => resolve(false), LONGEST_SAVE_MS);
	})]);
	clearTimeout(timer);
	return saved;
}

/** Tells the player the outcome of an import or a restore before the restart, and of any settings left half typed. */
function reportLastRun(library: Library): void {
	const note = takeRestartNote(library.preferences);
	if (note?.isWarning) {
		library.notices.add(note.message);
	}
	else if (note) {
		showToast({ message: note.message });
	}
	settleSettingDrafts(library).forEach(message => library.notices.add(message));
}

/** Takes the app from start-up to running, and to the screen that explains why it can't go on. */
export class Lifecycle {
	readonly phase = createStore<Phase>(() => ({ name: "starting" }));

	private failed = false;

	private hasPlayed = false;

	private recovery: Recovery | undefined;

	async start(): Promise<void> {
		watchUncaught(error => void this.fail(error));
		await this.run(openDevice(() => this.enter({ name: "stopped", reason: "otherTab", details: null })));
	}

	/** Saves, and then shows the stop screen. Later errors are ignored, because they usually result from the first. */
	async fail(error: unknown): Promise<void> {
		if (this.failed) {
			return;
		}
		this.failed = true;
		const before = this.phase.getState();
		let reason: StopReason = error instanceof StorageError || error instanceof StartError ? error.kind : "crashed";
		if (before.name === "running") {
			this.enter({ name: "saving" });

			// Screens save their drafts as they unmount, so they are given a turn to do that.
			await new Promise(resolve => setTimeout(resolve));
			reason = await shutDown(before.client).catch(() => false) ? reason : "crashedUnsaved";
		}
		const details = reason === "noLink" ? null : errorDetails(error, { withMessage: !this.hasPlayed });
		this.enter({ name: "stopped", reason, details, recovery: reason === "damaged" && before.name !== "running" ? this.recovery : undefined });
	}

	private enter(phase: Phase): void {
		this.phase.setState(phase, true);
	}

	private async run(device: Promise<Device> | Device): Promise<Client | null> {
		try {
			const client = await this.openClient(await device);
			if (!this.failed) {
				this.enter({ name: "running", client });
				return client;
			}
		}
		catch (error) {
			await this.fail(error);
		}
		return null;
	}

	private async startAgain(device: Device, damaged: SQLiteDatabase): Promise<Client | null> {
		// It is already closed if an earlier try failed to move it.
		await damaged.closeAsync().catch(() => undefined);
		await setDatabaseAside();
		this.failed = false;

		// The last run's unwritten changes are dropped, because they belong to the damaged database.
		return this.run({ ...device, unwritten: null });
	}

	private async openClient(device: Device): Promise<Client> {
		const sqlite = await openSqlite();
		this.recovery = { copies: device.copies, startAgain: () => this.startAgain(device, sqlite) };
		const library = await Library.open(asDatabase(sqlite), device.clock, device.unwritten);
		const client = new Client({
			clock: device.clock,
			library,
			secrets: device.secrets,
			openTransport: () => {
				this.hasPlayed = true;
				return device.openTransport();
			}
		});
		device.watchNetwork(online => client.setOnline(online), () => client.probeSockets());
		device.safeguard?.(library, sqlite);
		reportLastRun(library);
		void reviewRules(library, device.clock);
		await guardDrawing(client);
		followForeground(client);
		keepScreenAwake(client);
		deliverAlerts(client, device.notifier);
		if (device.background) {
			stayConnected(client, device.background);
		}
		return client;
	}
}
