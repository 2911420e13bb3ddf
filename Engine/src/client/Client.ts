import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Alert } from "../alerts/SessionAlerts";
import { Scheduler } from "../clock/Scheduler";
import { ScriptTime } from "../clock/ScriptTime";
import type { GameMap } from "../mapper/GameMap";
import { PRACTICE_PROFILE } from "../practice/PracticeProfile";
import { PracticeTransport } from "../practice/PracticeTransport";
import { OpenProfile } from "../session/OpenProfile";
import type { Session } from "../session/Session";
import { createSession } from "../session/Wiring";
import type { Library } from "../storage/Library";
import type { ProfileData } from "../storage/ProfileData";
import type { Clock, MudTransport, SecretStore } from "../types/Platform";
import type { Profile } from "../types/Records";
import type { ScriptFailure } from "../types/Session";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { PluginManager } from "./PluginManager";

export interface ClientPlatform {
	readonly clock: Clock;
	readonly library: Library;
	readonly secrets: SecretStore;

	/** A trial passes its own, because its scripts run on the real clock and not the simulated one. */
	readonly scriptTime?: ScriptTime;
	openTransport(): MudTransport;
}

/** The whole engine: the saved data, and the sessions that are open. */
export class Client {
	readonly clock: Clock;

	readonly library: Library;

	readonly secrets: SecretStore;

	readonly sessions = new Live<readonly Session[]>(() => this.open);

	readonly online = new Live(() => this.hasNetwork);

	readonly plugins: PluginManager;

	/** Fires once for each plugin, trigger or timer that fails, however many sessions run it. */
	readonly failures: Emitter<ScriptFailure>;

	readonly alerts = new Emitter<{ readonly session: Session; readonly alert: Alert }>();

	private open: readonly Session[] = [];

	private hasNetwork = true;

	private readonly scheduler: Scheduler;

	private readonly openProfiles = new WeakMap<ProfileData, OpenProfile>();

	constructor(private readonly platform: ClientPlatform) {
		this.clock = platform.clock;
		this.library = platform.library;
		this.secrets = platform.secrets;
		this.scheduler = new Scheduler(this.clock);
		this.plugins = new PluginManager(this.library, this.clock, this.sessions, platform.scriptTime ?? new ScriptTime(this.clock));
		this.failures = this.plugins.failures;
		this.library.profiles.removals.on(id => this.sessionsOf(id).forEach(session => this.closeSession(session)));
	}

	/** Starts the session's plugins, and then connects. `prepare` runs before both, so that a front end can listen for every event. */
	async openSession(profile: Profile, prepare?: (session: Session) => void): Promise<Session> {
		const { clock, scheduler, library, secrets, plugins } = this;
		const isPractice = profile.id === PRACTICE_PROFILE.id;
		const shared = await this.openProfile(profile.id);
		const session = createSession({
			clock,
			scheduler,
			library,
			secrets,
			scripts: plugins,
			openTransport: () => isPractice ? new PracticeTransport(clock) : this.platform.openTransport(),
			online: () => isPractice || this.hasNetwork,
			opensAsStored: !this.sessionsOf(profile.id).some(other => other.logsIn())
		}, profile, shared);
		session.alerts.raised.on(alert => this.alerts.emit({ session, alert }));
		this.setSessions([...this.open, session]);
		prepare?.(session);
		shared.loadMap(clock).catch(() => session.notice(t("map:unreadable")));
		const loading = session.plugins.startInTurn();
		if (loading) {
			loading.whenOver(() => session.connect());
		}
		else {
			session.connect();
		}
		return session;
	}

	closeSession(session: Session): void {
		this.setSessions(this.open.filter(other => other !== session));
		session.close();
	}

	/**
	 * Saves a variable, or deletes it if the value is undefined.
	 * Saving clears any live value of that name, which would otherwise hide the saved one.
	 */
	async saveVariable(profileId: string, name: string, value: Json | undefined): Promise<void> {
		const { values } = (await this.openProfile(profileId)).variables;
		if (value === undefined) {
			values.delete(name);
			return;
		}
		values.set(name, value);
		this.sessionsOf(profileId).forEach(session => session.variables.setLive(name, undefined));
	}

	async loadedMap(profileId: string): Promise<GameMap> {
		const shared = await this.openProfile(profileId);
		await shared.loadMap(this.clock);
		return shared.map;
	}

	setOnline(online: boolean): void {
		if (online !== this.hasNetwork) {
			this.hasNetwork = online;
			this.online.invalidate();
			this.open.forEach(session => session.networkChanged());
		}
	}

	/** Tests every socket. Sockets can die silently in the background, or on a move to another network. */
	probeSockets(): void {
		this.open.forEach(session => session.probe());
	}

	private sessionsOf(profileId: string): Session[] {
		return this.open.filter(session => session.profileId === profileId);
	}

	private setSessions(sessions: readonly Session[]): void {
		this.open = sessions;
		this.sessions.invalidate();
	}

	private async openProfile(profileId: string): Promise<OpenProfile> {
		const data = await this.library.profileData(profileId);
		const shared = this.openProfiles.get(data) ?? new OpenProfile(profileId, data);
		this.openProfiles.set(data, shared);
		return shared;
	}
}
