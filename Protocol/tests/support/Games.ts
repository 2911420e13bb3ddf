import { OPTION } from "../../src/constants/Telnet";
import { gmcpFrame } from "../../src/gmcp/GmcpCodec";
import { msdpFrame } from "../../src/msdp/MsdpEncoder";
import { bytes, DO, GA, IAC, sub, WILL, WONT } from "./TestStream";

const MXP = 91;
const gmcp = (name, data) => gmcpFrame(name, JSON.stringify(data));

/** Lower-case GMCP packages, upper-case exits, LF CR, a backwards WILL NAWS, and MSDP offered but never used. */
export const GMCP_GAME = bytes(
	"\n\rKnocking at Saltmarsh...\n\r", IAC, DO, OPTION.TTYPE, sub(OPTION.TTYPE, 1), IAC, WILL, MXP, IAC, WILL, OPTION.GMCP,
	IAC, WILL, OPTION.MSDP, IAC, WILL, OPTION.NAWS, IAC, WONT, OPTION.ECHO,
	"Name: ", IAC, GA, "\n\r", IAC, WILL, OPTION.ECHO, "Secret word: ", IAC, GA, IAC, WONT, OPTION.ECHO, "\r\n",
	gmcp("char.vitals", { hp: 18, mana: 40, moves: 70, maxhp: 22, maxmana: 40, maxmoves: 75 }),
	gmcp("room.info", { num: 7001, id: "Saltmarsh#1", name: "The Ferry Café", zone: "Saltmarsh", exits: { N: 7002, U: 7003 } }),
	gmcp("room.exits", { exits: { N: { id: 7002 } } }),
	"\x1b[1;36mThe Ferry Café\n\r\0Gulls quarrel outside.\x1b[0;0m\n\r\n\r",
	gmcp("comm.channel", { chan: "say", msg: "The ferryman says 'Mind the rope.'", player: "ferryman" }),
	"\x1b[0;37m<18hp> "
);

/** MSDP only and offered late, no prompt marks, one WILL ECHO over two prompts, and an empty room 0. */
export const MSDP_GAME = bytes(
	"One moment.\r\n", IAC, DO, OPTION.TTYPE, sub(OPTION.TTYPE, 1), IAC, DO, OPTION.NAWS, IAC, DO, OPTION.CHARSET, IAC, WILL, OPTION.MSDP,
	sub(OPTION.CHARSET, 1, " UTF-8"), "\x1b[H\x1b[J\x1b[38;5;208mHollow Keep\x1b[0;00m\r\n",
	IAC, WILL, OPTION.ECHO, "Choose a password: ", "\r\nOnce more: ", IAC, WONT, OPTION.ECHO, "\r\n",
	msdpFrame({ ROOM: { VNUM: 0, NAME: "", EXITS: "" } }), msdpFrame({ HEALTH: 31, HEALTH_MAX: 31 }), msdpFrame({ MOVEMENT: 60 }),
	"\x1b[0;33mA moth circles the lamp.\r\n\x1b[0m\r\n", msdpFrame({ HEALTH: 29 }), "29H 60V > "
);
