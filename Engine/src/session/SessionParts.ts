import type { LineSource } from "@mud-client/scripting/types/PluginHost";
import type { PluginMap } from "@mud-client/scripting/types/PluginMap";
import { switchGroup } from "../automation/RuleGroups";
import { SessionAlerts } from "../alerts/SessionAlerts";
import { RuleIndex } from "../automation/RuleIndex";
import { RuleScripts } from "../automation/RuleScripts";
import { RuleSends } from "../automation/RuleSends";
import { TimerRules } from "../automation/TimerRules";
import { Triggers } from "../automation/Triggers";
import { ChatLog } from "../chat/ChatLog";
import { ConnectedTimers } from "../clock/ConnectedTimers";
import { Commands } from "../commands/Commands";
import { Connection } from "../connection/Connection";
import { Conversation, type WindowSize } from "../connection/Conversation";
import { Security } from "../connection/Security";
import type { Socket } from "../connection/Socket";
import { Output } from "../lines/Output";
import { SessionLogin } from "../login/SessionLogin";
import { Mapper } from "../mapper/Mapper";
import { Deliveries } from "../plugins/Deliveries";
import { LineWatchers } from "../plugins/LineWatchers";
import { MessageWatchers } from "../plugins/MessageWatchers";
import { runOrder } from "../plugins/PluginOrder";
import { scriptMap } from "../plugins/ScriptMap";
import type { ScriptSurroundings } from "../plugins/ScriptSurroundings";
import { SentCommands } from "../plugins/SentCommands";
import { SessionHost } from "../plugins/SessionHost";
import { SessionPlugins } from "../plugins/SessionPlugins";
import { SessionWidgets } from "../plugins/SessionWidgets";
import { newId } from "../storage/Ids";
import type { Profile } from "../types/Records";
import type { ScriptOwner, SessionEvent } from "../types/Session";
import { Emitter } from "../utils/Emitter";
import { SessionVariables } from "../variables/SessionVariables";
import { GameMessages } from "./GameMessages";
import type { OpenProfile } from "./OpenProfile";
import type { SessionServices } from "./Services";

/** Makes the parts of one session and joins them up. */
export class SessionParts implements ScriptSurroundings {
	readonly id = newId();

	readonly events = new Emitter<SessionEvent>();

	readonly login: SessionLogin;

	readonly output: Output;

	readonly variables: SessionVariables;

	readonly alerts: SessionAlerts;

	readonly chat: ChatLog;

	readonly timers: ConnectedTimers;

	readonly lineWatchers: Readonly<Record<LineSource, LineWatchers>>;

	readonly deliveries: Deliveries;

	readonly sentCommands: SentCommands;

	readonly messages: GameMessages;

	readonly map: PluginMap;

	readonly messageWatchers: MessageWatchers;

	readonly widgets: SessionWidgets;

	readonly commands: Commands;

	readonly mapper: Mapper;

	readonly plugins: SessionPlugins;

	readonly ruleScripts: RuleScripts;

	readonly timerRules: TimerRules;

	readonly security: Security;

	readonly connection: Connection;

	size: WindowSize = { columns: 80, rows: 24 };

	serverEventCount = 0;

	private readonly triggers: Triggers;

	constructor(readonly services: SessionServices, private readonly openedWith: Profile, readonly shared: OpenProfile) {
		const { clock, library } = services;
		const profileId = openedWith.id;
		const order = runOrder(library.plugins);
		const hostFor = (owner: ScriptOwner): SessionHost => new SessionHost(owner, this);
		const notice = (text: string): void => this.output.notice(text);

		const output = this.output = new Output(clock, library.settings, this.events);
		const variables = this.variables = new SessionVariables(shared.variables);
		this.alerts = new SessionAlerts({
			clock,
			characterName: () => this.login.typedName ?? this.profile().characterName,
			holdsSecret: text => this.login.holdsPassword(text) || (this.connection.conversation?.login.mask.hideInValue(text) ?? text) !== text
		});
		const chat = this.chat = new ChatLog(this.id, clock, report => this.alerts.readChat(report));
		const timers = this.timers = new ConnectedTimers(clock);
		this.lineWatchers = { server: new LineWatchers(order), input: new LineWatchers(order), sent: new LineWatchers(order) };
		this.deliveries = new Deliveries(services.scheduler, clock);
		this.sentCommands = new SentCommands({ clock, events: this.events, deliveries: this.deliveries, watchers: this.lineWatchers.sent });
		this.messageWatchers = new MessageWatchers(order);
		this.widgets = new SessionWidgets(order, this.events);
		this.login = new SessionLogin({
			secrets: services.secrets,
			events: this.events,
			opensAsStored: services.opensAsStored,
			connectionWantsPassword: () => this.connection.conversation?.login.wantsPassword() ?? false
		});
		const scripts = new RuleScripts(library, profileId, hostFor);
		this.ruleScripts = scripts;
		const commands = this.commands = new Commands({
			scripts,
			timers,
			afterScript: task => this.deliveries.add(task),
			switchGroup: (name, isOn) => switchGroup(library, name, isOn, profileId),
			clock,
			output,
			variables,
			watchers: this.lineWatchers.input,
			aliases: new RuleIndex(library.aliases, { profileId, scope: "command", notice }),
			login: this.login,
			online: services.online,
			separator: () => this.profile().usesSeparator === false ? "" : library.settings.get().commandSeparator,
			conversation: () => this.connection.conversation
		});
		this.mapper = new Mapper(shared.map, {
			clock,
			notice,
			heard: () => this.serverEventCount,
			autoMap: () => library.settings.get().autoMap,
			send: command => commands.sendForScript(command, { expand: false, limit: 1, echo: true }).refusal === null
		});
		this.events.on(event => event.type === "sent" && "text" in event && this.mapper.commandSent(event.text));
		this.map = scriptMap(this.mapper);
		this.messages = new GameMessages({ variables, mapper: this.mapper, chat, watchers: this.messageWatchers });
		this.plugins = new SessionPlugins(library.plugins, profileId, hostFor);
		const sends = new RuleSends({ clock, commands, fail: failure => services.scripts.fail(failure) });
		const index = new RuleIndex(library.triggers, { profileId, scope: "line", notice });
		const alert = (trigger: string, text: string): void => this.events.emit({ type: "alert", trigger, text });
		this.triggers = new Triggers({ index, sends, scripts, chat, variables, alert, next: this.lineWatchers.server });
		this.timerRules = new TimerRules({ profileId, saved: library.timers, timers, sends, scripts });
		this.security = new Security({
			notice,
			profiles: library.profiles,
			profile: () => this.profile(),
			reconnect: () => {
				if (this.connection.conversation) {
					this.connection.disconnect();
				}
				this.connection.connect();
			}
		});
		this.connection = new Connection({
			...services,
			security: this.security,
			notice,
			profile: () => this.profile(),
			openTransport: () => {
				this.login.readPassword(this.profile());
				return services.openTransport();
			},
			dropped: reason => this.alerts.connectionLost(reason),
			converse: socket => this.converse(socket),
			stateChanged: (state, reason) => this.events.emit({ type: "state", state, reason })
		});
	}

	/** The profile as it is now. The practice world's and the command's are not saved ones. */
	profile(): Profile {
		return this.services.library.profiles.get(this.openedWith.id) ?? this.openedWith;
	}

	private converse(socket: Socket): Conversation {
		const { clock, library } = this.services;
		const { events, output, messages, size } = this;
		return new Conversation(socket, {
			clock,
			events,
			output,
			size,
			profile: this.profile(),
			security: this.security,
			session: this.login,
			messages,
			rules: this.triggers,
			localEcho: () => library.settings.get().localEcho,
			heard: () => {
				this.deliveries.flush();
				this.serverEventCount++;
			}
		});
	}
}
