import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { createServer as createSecureServer, type TlsOptions } from "node:tls";

export const TELNET = { IAC: 255, DO: 253, WONT: 252, WILL: 251, SB: 250, GA: 249, NOP: 241, SE: 240, ECHO: 1, GMCP: 201 };

/** In Latin-1 text: a subnegotiation, a negotiation, or another command. */
const TELNET_COMMAND = /\xff(?:\xfa[^]*?\xff\xf0|[\xfb-\xfe][^]|[^\xff])/g;

export type Greeting = string | Uint8Array | ((player: Player) => void);

/** One client's connection, as the game sees it. */
export class Player {
	private readonly chunks: Buffer[] = [];

	private gmcpOffered = false;

	constructor(readonly socket: Socket) {
		socket.setNoDelay(true);
		socket.on("data", chunk => this.chunks.push(chunk));
		socket.on("error", () => socket.destroy());
	}

	send(data: string | Uint8Array | number[]) {
		this.socket.write(Array.isArray(data) ? Uint8Array.from(data) : data);
	}

	/** Text that ends in a go-ahead. */
	prompt(text: string) {
		this.send(Buffer.concat([Buffer.from(text), Buffer.of(TELNET.IAC, TELNET.GA)]));
	}

	/** Takes over echo, as a game does to ask for a password, or gives it back. */
	hideInput(hidden: boolean) {
		this.send([TELNET.IAC, hidden ? TELNET.WILL : TELNET.WONT, TELNET.ECHO]);
	}

	/** Offers GMCP before its first message. */
	gmcp(name: string, body?: unknown) {
		const { IAC, WILL, SB, SE, GMCP } = TELNET;
		const offer = this.gmcpOffered ? [] : [IAC, WILL, GMCP];
		this.gmcpOffered = true;
		const text = body === undefined ? name : `${name} ${JSON.stringify(body)}`;
		this.send(Buffer.concat([Buffer.from([...offer, IAC, SB, GMCP]), Buffer.from(text), Buffer.of(IAC, SE)]));
	}

	/** Every byte that the client has sent. */
	received() {
		return Buffer.concat(this.chunks);
	}

	/** The whole lines that the client has sent, without telnet's commands. */
	commands() {
		const text = this.received().toString("latin1").replace(TELNET_COMMAND, "");
		return Buffer.from(text, "latin1").toString().split("\r\n").slice(0, -1);
	}
}

/** A real server on loopback, which speaks TLS if given a certificate. `send`, `prompt` and `gmcp` go to everyone connected; `players` reaches one. */
export class GameServer {
	/** Every connection so far, oldest first. */
	readonly players: Player[] = [];

	port = 0;

	readonly server;

	constructor(greeting: Greeting = "", certificate?: TlsOptions) {
		const welcome = (socket: Socket) => {
			const player = new Player(socket);
			this.players.push(player);
			if (typeof greeting === "function") {
				greeting(player);
			}
			else {
				player.send(greeting);
			}
		};
		this.server = certificate ? createSecureServer(certificate, welcome) : createServer(welcome);
	}

	/** Also brings a stopped game back, on the same port. */
	async start() {
		await once(this.server.listen(this.port, "127.0.0.1"), "listening");
		this.port = (this.server.address() as AddressInfo).port;
		return this;
	}

	connected() {
		return this.players.filter(player => player.socket.writable);
	}

	send(data: string | Uint8Array | number[]) {
		this.connected().forEach(player => player.send(data));
	}

	prompt(text: string) {
		this.connected().forEach(player => player.prompt(text));
	}

	hideInput(hidden: boolean) {
		this.connected().forEach(player => player.hideInput(hidden));
	}

	gmcp(name: string, body?: unknown) {
		this.connected().forEach(player => player.gmcp(name, body));
	}

	commands() {
		return this.players.flatMap(player => player.commands());
	}

	/** Hangs up on everyone, and goes on listening. */
	drop() {
		this.players.forEach(player => player.socket.destroy());
	}

	async stop() {
		this.drop();
		await new Promise(resolve => this.server.close(resolve));
	}
}
