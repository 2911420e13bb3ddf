import { SessionAlerts } from "../alerts/SessionAlerts";
import { switchGroup } from "../automation/RuleGroups";
import { RuleIndex } from "../automation/RuleIndex";
import { RuleScripts } from "../automation/RuleScripts";
import { RuleSends } from "../automation/RuleSends";
import { TimerRules } from "../automation/TimerRules";
import { Triggers } from "../automation/Triggers";
import { ChatLog } from "../chat/ChatLog";
import { ConnectedTimers } from "../clock/ConnectedTimers";
import { Commands } from "../commands/Commands";
import { completeSafely } from "../commands/Completion";
import { Connection } from "../connection/Connection";
import { Conversation, type WindowSize } from "../connection/Conversation";
import { Security } from "../connection/Security";
import { SessionGauges } from "../gauges/SessionGauges";
import { Output } from "../lines/Output";
import { SessionLogin } from "../login/SessionLogin";
import { KnownExits } from "../mapper/KnownExits";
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
import { Lifecycle } from "./Lifecycle";
import type { OpenProfile } from "./OpenProfile";
import type { SessionServices } from "./Services";
import type { Session } from "./Session";

/** Creates and wires up the parts of one session. A part that depends on one created later is given a getter function. */
export function createSession(services: SessionServices, openedWith: Profile, shared: OpenProfile): Session {
	const { clock, scheduler, library, secrets, online, opensAsStored } = services;
	const id = newId();
	const profileId = openedWith.id;
	let size: WindowSize = { columns: 80, rows: 24 };
	let serverEventCount = 0;

	// The profiles of the practice world and of `play` are not saved, so they fall back to the one that the session was opened with.
	const profile = (): Profile => library.profiles.get(profileId) ?? openedWith;
	const conversation = (): Conversation | null => connection.conversation;
	const hostFor = (owner: ScriptOwner): SessionHost => new SessionHost(owner, surroundings);
	const notice = (text: string): void => output.notice(text);

	// What the session holds and shows.
	const events = new Emitter<SessionEvent>();
	const output = new Output(clock, library.settings, events);
	const variables = new SessionVariables(shared.variables);
	const gauges = new SessionGauges(library.gauges, profileId, name => variables.get(name));
	const timers = new ConnectedTimers(clock);
	const alerts = new SessionAlerts({
		clock,
		characterName: () => login.typedName ?? profile().characterName,
		holdsSecret: text => login.holdsPassword(text) || (conversation()?.login.mask.hideInValue(text) ?? text) !== text
	});
	const chat = new ChatLog(id, clock, report => alerts.readChat(report));

	// Plugins, and what they register.
	const order = runOrder(library.plugins);
	const plugins = new SessionPlugins(library.plugins, profileId, hostFor);
	const lineWatchers = { server: new LineWatchers(order), input: new LineWatchers(order), sent: new LineWatchers(order) };
	const messageWatchers = new MessageWatchers(order);
	const widgets = new SessionWidgets(order, events);
	const deliveries = new Deliveries(scheduler, clock);
	const sentCommands = new SentCommands({ clock, events, deliveries, watchers: lineWatchers.sent });

	// Sending commands to the server.
	const login = new SessionLogin({ secrets, events, opensAsStored, connectionWantsPassword: () => conversation()?.login.wantsPassword() ?? false });
	const scripts = new RuleScripts(library, profileId, hostFor);
	const commands = new Commands({
		clock, output, variables, timers, login, scripts, online, conversation,
		watchers: lineWatchers.input,
		aliases: new RuleIndex(library.aliases, { profileId, scope: "command", notice }),
		afterScript: task => deliveries.add(task),
		switchGroup: (name, isOn) => switchGroup(library, name, isOn, profileId),
		separator: () => profile().usesSeparator === false ? "" : library.settings.get().commandSeparator
	});
	const sends = new RuleSends({ clock, commands, fail: ({ failure, ...owner }) => hostFor(owner).failed(failure) });
	const timerRules = new TimerRules({ profileId, saved: library.timers, timers, sends, scripts });

	// The readers of what the server sends.
	const mapper = new Mapper(shared.map, {
		clock, notice,
		heard: () => serverEventCount,
		autoMap: () => library.settings.get().autoMap,
		send: command => commands.sendForScript(command, { expand: false, limit: 1, echo: true }).refusal === null
	});
	events.on(event => event.type === "sent" && "text" in event && mapper.commandSent(event.text));
	const messages = new GameMessages({ variables, mapper, chat, watchers: messageWatchers });
	const triggers = new Triggers({
		sends, scripts, chat, variables,
		index: new RuleIndex(library.triggers, { profileId, scope: "line", notice }),
		alert: (trigger, text) => events.emit({ type: "alert", trigger, text }),
		next: lineWatchers.server
	});

	// The connection.
	const security: Security = new Security({ notice, profile, profiles: library.profiles, reconnect: () => connection.reconnect() });
	const connection = new Connection({
		clock, scheduler, security, online, notice, profile,
		openTransport: () => {
			login.readPassword(profile());
			return services.openTransport();
		},
		converse: socket => new Conversation(socket, {
			clock, events, output, size, security, messages,
			profile: profile(),
			session: login,
			rules: triggers,
			localEcho: () => library.settings.get().localEcho,
			heard: () => {
				deliveries.flush();
				serverEventCount++;
			}
		}),
		dropped: reason => alerts.connectionLost(reason),
		stateChanged: (state, reason) => events.emit({ type: "state", state, reason })
	});

	const surroundings: ScriptSurroundings = {
		clock, library, events, output, commands, sentCommands, connection, chat, variables, shared, timers, widgets, messages, deliveries,
		lineWatchers, messageWatchers, profile,
		scripts: services.scripts,
		map: scriptMap(mapper),
		serverEventCount: () => serverEventCount
	};
	const lifecycle = new Lifecycle({
		profileId, clock, library, events, connection, variables, messages, gauges, alerts, mapper, timers, timerRules, scripts, plugins, widgets,
		deliveries, messageWatchers,
		savedVariables: shared.variables,
		lineWatchers: Object.values(lineWatchers)
	});

	const { typed } = commands;
	return {
		id, profileId, events, variables, mapper, security, alerts, plugins, notice,
		status: connection.status,
		output: output.lines,
		passwordPrompt: login.prompt.view,
		masksInput: login.masksInput,
		history: typed.history.commands,
		exits: new KnownExits(output.lines, mapper.lastReport).directions,
		widgets: widgets.placed,
		chat: chat.messages,
		gauges: gauges.readings,
		liveVariables: variables.live,
		connect: () => lifecycle.connect(),
		disconnect: () => connection.disconnect(),
		submit: text => typed.submit(text, "typed"),
		submitAsWritten: lines => typed.submit(lines, "verbatim"),
		sendLink: command => typed.submit(command, "link"),
		press: (text, { isKept = false } = {}) => typed.press(text, isKept),
		complete: text => completeSafely(text, login, { history: typed.history.commands.get(), lines: output.lines.get() }),
		isOutOfPlay: () => conversation()?.login.isOutOfPlay ?? false,
		logsIn: () => login.logsIn(profile()),
		wantsPassword: () => login.wantsPassword(),
		sendPassword: password => typed.sendPassword(password),
		cancelPassword: () => conversation()?.login.cancel(),
		raiseEvent: message => deliveries.add(messageWatchers.prepare(message)),
		resize: (columns, rows) => {
			size = { columns, rows };
			conversation()?.stream.resize(columns, rows);
		},
		networkChanged: () => connection.networkChanged(),
		probe: () => connection.probe(),
		close: () => lifecycle.close()
	};
}
