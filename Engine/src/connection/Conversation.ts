import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import { Dialect, type GameFacts } from "@mud-client/protocol/dialect/Dialect";
import { GameStream } from "@mud-client/protocol/GameStream";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { StreamListener } from "@mud-client/protocol/types/StreamListener";
import type { Delay } from "@mud-client/scripting/types/ScriptScheduler";
import type { LineRules } from "../lines/LineRules";
import type { Output } from "../lines/Output";
import { Login, type LoginHost } from "../login/Login";
import type { Sending } from "../login/LoginCommands";
import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { BROKEN_COMPRESSION } from "./FailureReason";
import type { MessageReader } from "./MessageReader";
import { OutgoingMessages } from "./OutgoingMessages";
import type { Security } from "./Security";
import { ServerLines } from "./ServerLines";
import type { Socket } from "./Socket";

export interface WindowSize {
	readonly columns: number;
	readonly rows: number;
}

interface ConversationHost extends Pick<LoginHost, "clock" | "profile" | "session"> {
	readonly events: Emitter<SessionEvent>;
	readonly output: Output;
	readonly rules: LineRules;
	readonly messages: MessageReader;
	readonly security: Security;
	readonly size: WindowSize;
	localEcho(): boolean;

	/** Called for each line and message from the server. */
	heard(): void;
}

/** The state that lasts for one connection: its parsers, its unfinished line and its login. */
export class Conversation {
	readonly stream: GameStream;

	readonly login: Login;

	readonly outgoing: OutgoingMessages;

	/** Whether the player has sent a command, which shows that the connection works. */
	wasPlayed = false;

	private readonly lines: ServerLines;

	private readonly dialect = new Dialect();

	constructor(private readonly socket: Socket, private readonly host: ConversationHost) {
		const { clock, output, rules } = host;
		this.stream = new GameStream({ encoding: host.profile.encoding, ...host.size, now: () => clock.now() }, this.streamListener());
		this.outgoing = new OutgoingMessages(this.stream, host.events);
		this.login = new Login({
			...host,
			suppressesGoAhead: () => this.stream.offeredSuppressGoAhead,
			write: text => this.write(text),
			announce: (text, echo) => this.announce(text, echo)
		});
		this.lines = new ServerLines({
			clock,
			output,
			rules,
			login: this.login,
			cutOpenLine: () => void this.stream.finishOpenLine(),
			setWaiting: isWaiting => isWaiting ? socket.inbox.hold() : socket.inbox.release()
		});
		socket.inbox.open({
			parse: bytes => {
				const taken = this.stream.receive(bytes);
				this.lines.setParsed(this.stream.openLine());
				this.outgoing.followOffers();
				return taken;
			},
			line: (content, time) => {
				host.heard();
				this.lines.finish(content, false, time);
			},
			caughtUp: () => {
				this.outgoing.followOffers();
				this.lines.catchUp();
				host.session.masksInput.invalidate();
			}
		});
	}

	/** Called before the player's input is sent, to end the prompt on screen. Returns whether that input is a password. */
	takeTurn(): boolean {
		const wanted = this.login.wantsPassword();
		this.lines.playerAnswers();
		return wanted || this.login.wantsPassword();
	}

	sendCommand(text: string, sending: Sending): void {
		this.wasPlayed ||= sending.sender === "player";
		this.login.commands.send(text, sending);
	}

	/** Asks the server for the messages that a plugin or a gauge is waiting for. */
	request(name: string): void {
		if (/^msdp\./i.test(name)) {
			this.stream.requestMsdp(name.slice("MSDP.".length).toUpperCase());
		}
		else if (!/^(\$|\*$|msdp$)/i.test(name)) {
			this.stream.requestGmcp(name);
		}
	}

	/** Holds the server's later lines and messages back until the delay is over. */
	holdFor(delay: Delay | null): void {
		this.socket.inbox.holdFor(delay);
	}

	end(): void {
		this.login.end();
		this.lines.end();
	}

	private announce(text: string, echo: boolean): void {
		this.host.events.emit({ type: "sent", text });
		if (echo && this.host.localEcho()) {
			this.host.output.show(StyledText.plain(text), "input");
		}
	}

	private write(text: string): void {
		this.lines.commandSent();
		this.stream.sendLine(text);
		this.host.session.masksInput.invalidate();
	}

	private streamListener(): StreamListener {
		const { inbox } = this.socket;
		return {
			write: bytes => this.socket.write(bytes),
			line: (content, prompt) => inbox.queue(prompt ? () => this.readPrompt(content) : content),
			echo: held => inbox.queue(() => this.login.echoChanged(held)),
			gmcp: message => inbox.queue(() => this.readGmcp(message)),
			msdp: variables => this.queueMsdp(new Map(variables)),
			oversized: () => inbox.queue(() => this.host.output.notice(t("status:oversized"))),
			securePort: port => inbox.queue(() => this.host.security.securePortNamed(port)),
			broken: () => inbox.queue(() => this.socket.lose(new Error(BROKEN_COMPRESSION)))
		};
	}

	private readPrompt(content: StyledText): void {
		this.host.heard();
		this.lines.finish(content, true, this.host.clock.now());
	}

	private readGmcp({ name, data }: GameMessage): void {
		const message = { name, data: data === undefined ? data : this.login.mask.hideInValue(data) };
		this.host.heard();
		if (name.toLowerCase() === "core.goodbye") {
			this.login.departure.dismiss();
		}
		this.socket.inbox.holdFor(this.host.messages.readGmcp(message, this.noteFacts(this.dialect.readGmcp(message))));
	}

	/** Tells the login when a message shows that play has begun. Vitals of zero don't count, because some servers send them before login. */
	private noteFacts(facts: GameFacts): GameFacts {
		if (facts.room || facts.chat || facts.vitals?.hp) {
			this.login.readGameFacts();
		}
		return facts;
	}

	/** All the values in an MSDP frame are stored before any handler runs. Each variable is then published as a separate event. */
	private queueMsdp(variables: Map<string, Json>): void {
		const { inbox } = this.socket;
		const { messages } = this.host;
		inbox.queue(() => {
			variables.forEach((value, name) => variables.set(name, this.login.mask.hideInValue(value)));
			inbox.holdFor(messages.readMsdp(variables, this.noteFacts(this.dialect.readMsdp(variables))));
		});
		for (const name of variables.keys()) {
			inbox.queue(() => {
				this.host.heard();
				inbox.holdFor(messages.publish({ name: `MSDP.${name}`, data: variables.get(name) }));
			});
		}
	}
}
