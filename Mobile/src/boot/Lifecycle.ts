import { createStore } from "zustand";
import { Client } from "@mud-client/engine/client/Client";
import { reviewRules } from "@mud-client/engine/client/RuleReview";
import { Library } from "@mud-client/engine/storage/Library";
import { StorageError } from "@mud-client/engine/storage/StorageError";
import { openDevice } from "@/platform/Device";
import { asDatabase, openSqlite } from "@/platform/Sqlite";
import { StartError } from "@/platform/StartError";
import { watchUncaught } from "@/platform/Uncaught";
import { errorDetails } from "./ErrorDetails";
import { followForeground } from "./Foreground";
import { keepScreenAwake } from "./ScreenAwake";

/** A database that hangs must not keep the crash screen from appearing. */
const LONGEST_SAVE_MS = 5000;

export type StopReason = "crashed" | "crashedUnsaved" | "otherTab" | StorageError["kind"] | StartError["kind"];

export type Phase
	= | { readonly name: "starting" | "saving" }
		| { readonly name: "running"; readonly client: Client }
		| { readonly name: "stopped"; readonly reason: StopReason; readonly details: string | null };

/** Ends every session, so that nothing plays on unseen, and tells whether all data was saved. */
async function shutDown(client: Client): Promise<boolean> {
	for (const session of client.sessions.get()) {
		try {
			client.closeSession(session);
		}
		catch {
			// This may be the session that crashed, and saving matters more.
		}
	}
	let timer: ReturnType<typeof setTimeout> | undefined;
	const saved = await Promise.race([client.library.flush(), new Promise<boolean>(resolve => {
		timer = setTimeout(() => resolve(false), LONGEST_SAVE_MS);
	})]);
	clearTimeout(timer);
	return saved;
}

/** Takes the app from start-up to running, and to the screen that explains why it can't go on. */
export class Lifecycle {
	readonly phase = createStore<Phase>(() => ({ name: "starting" }));

	private failed = false;

	private hasPlayed = false;

	async start(): Promise<void> {
		watchUncaught(error => void this.fail(error));
		try {
			const client = await this.openClient();
			if (!this.failed) {
				this.enter({ name: "running", client });
			}
		}
		catch (error) {
			await this.fail(error);
		}
	}

	/** Saves first, and then shows the stop screen. Errors that follow the first are its echoes. */
	async fail(error: unknown): Promise<void> {
		if (this.failed) {
			return;
		}
		this.failed = true;
		const before = this.phase.getState();
		let reason: StopReason = error instanceof StorageError || error instanceof StartError ? error.kind : "crashed";
		if (before.name === "running") {
			this.enter({ name: "saving" });

			// Screens keep their drafts as they unmount.
			await new Promise(resolve => setTimeout(resolve));
			reason = await shutDown(before.client).catch(() => false) ? reason : "crashedUnsaved";
		}
		this.enter({ name: "stopped", reason, details: reason === "noLink" ? null : errorDetails(error, { withMessage: !this.hasPlayed }) });
	}

	private enter(phase: Phase): void {
		this.phase.setState(phase, true);
	}

	private async openClient(): Promise<Client> {
		const device = await openDevice(() => this.enter({ name: "stopped", reason: "otherTab", details: null }));
		const sqlite = await openSqlite();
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
		device.watchNetwork(online => client.setOnline(online));
		device.safeguard?.(library, sqlite);
		void reviewRules(library, device.clock);
		followForeground(client);
		keepScreenAwake(client);
		return client;
	}
}
