import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import { SavedMap } from "../storage/SavedMap";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { ProtocolValues } from "./ProtocolValues";
import { VariableStore } from "./VariableStore";

/** A session's variables. Live values, which are never saved, take precedence over the profile's saved ones. */
export class SessionVariables {
	readonly live = new Live<readonly [string, Json][]>(() => [...new Map([...this.protocol.entries(), ...this.own.values.entries()])]);

	/** Fires when the live layer changes. */
	readonly changes = new Emitter();

	private readonly protocol = new ProtocolValues();

	/** Live values that scripts have set. Unlike the protocol's, they outlast a reconnect. */
	private readonly own = new VariableStore(new SavedMap());

	constructor(private readonly saved: VariableStore) {}

	get(name: string): Json | undefined {
		return this.getLive(name) ?? this.saved.values.get(name);
	}

	getLive(name: string): Json | undefined {
		return this.own.values.get(name) ?? this.protocol.get(name);
	}

	/** All saved and live variables, with live values taking precedence. */
	all(): Map<string, Json> {
		return new Map([...this.saved.values.entries(), ...this.live.get()]);
	}

	save(name: string, value: Json | undefined): boolean {
		return this.saved.set(name, value) && this.setLive(name, undefined);
	}

	setLive(name: string, value: Json | undefined): boolean {
		if (!this.own.set(name, value)) {
			return false;
		}
		this.protocol.delete(name);
		this.changed();
		return true;
	}

	readValue(name: string, value: Json): void {
		this.own.values.delete(name);
		this.protocol.setValue(name, value);
		this.changed();
	}

	readGmcp(message: GameMessage): void {
		this.protocol.setPackage(message);
		this.changed();
	}

	forgetProtocolValues(): void {
		this.protocol.clear();
		this.changed();
	}

	private changed(): void {
		this.live.invalidate();
		this.changes.emit();
	}
}
