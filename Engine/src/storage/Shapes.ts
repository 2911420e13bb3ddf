import { z } from "zod";
import { ENCODINGS } from "@mud-client/protocol/types/Encoding";
import { milliseconds, seconds } from "@mud-client/protocol/utils/Time";
import type { FailureEvent, PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import { SWIPE_DIRECTIONS } from "@mud-client/scripting/types/Widget";
import { BODY_ACTIONS, TRIGGER_ACTIONS, type Alias, type CommandButton, type Exit, type GaugeBar, type Plugin, type Profile, type Room, type Rule, type Settings, type Timer, type Trigger } from "../types/Records";

// A stored row that doesn't fit its shape is set aside, so shapes only require what the code needs to run.
// The stricter rules for what a player may enter are in `validation`.

/** A schema for every field, so that the compiler asks for one when a record gains a field. */
type Fields<Item> = { [Name in keyof Item]-?: z.ZodType<Item[Name]> };

const shapeOf = <Item>(fields: Fields<Item>): z.ZodType<Item> => z.object(fields as z.ZodRawShape) as z.ZodType<Item>;

const text = z.string();
const flag = z.boolean();
const number = z.number();
const duration = number.min(0).transform(seconds);

/** A keepalive of a fraction of a second, or one long enough to overflow a timer, would flood the server. */
const keepalive = z.int().min(0).max(86_400).transform(seconds);

export const PROFILE = shapeOf<Profile>({
	id: text,
	name: text,
	host: text,
	port: z.int().min(1).max(65_535),
	tls: flag,
	trustedCertificate: text.nullable(),
	tlsOffered: flag,
	encoding: z.enum(ENCODINGS),
	characterName: text.nullable(),
	passwordRef: text.nullable(),
	loginSteps: z.array(z.object({ expect: text, send: text })).optional(),
	usesSeparator: flag.optional(),
	keepaliveSec: keepalive,
	autoReconnect: flag,
	maxReconnectAttempts: z.int(),
	lastConnectedAt: number.transform(milliseconds).nullable()
});

const RULE: Fields<Rule> = {
	id: text,
	profileId: text.nullable(),
	body: text,
	priority: number,
	enabled: flag,
	group: text.optional(),
	lastError: text.optional()
};

const bodyAction = z.enum(BODY_ACTIONS).optional();

export const TRIGGER = shapeOf<Trigger>({ ...RULE, name: text, pattern: text, isRegex: flag, action: z.enum(TRIGGER_ACTIONS), colour: text.nullable() });

export const ALIAS = shapeOf<Alias>({ ...RULE, action: bodyAction, pattern: text, isRegex: flag });

export const TIMER = shapeOf<Timer>({ ...RULE, action: bodyAction, name: text, intervalSec: duration, repeat: flag });

export const BUTTON = shapeOf<CommandButton>({ ...RULE, label: text, holdBody: text.optional(), key: text.optional() });

const GESTURE = { widgetId: text, targetId: text.nullable() };

const FAILURE_EVENTS: { [Event in FailureEvent as Event["kind"]]: Fields<Omit<Event, "kind">> } = {
	load: {},
	line: { ansi: text, prompt: flag },
	input: { text },
	message: { name: text, body: text.nullable() },
	timer: { seconds: number },
	tap: GESTURE,
	hold: GESTURE,
	swipe: { ...GESTURE, direction: z.enum(SWIPE_DIRECTIONS) },
	draw: { widgetId: text },
	resize: { widgetId: text }
};

const FAILURE = shapeOf<PluginFailure>({
	message: text,
	line: number.nullable(),
	traceback: text,
	hint: text.nullable(),
	event: z.union(Object.entries(FAILURE_EVENTS).map(([kind, fields]) => z.object({ ...fields, kind: z.literal(kind) }))) as z.ZodType<FailureEvent>
});

export const PLUGIN = shapeOf<Plugin>({
	id: text,
	name: text,
	version: text,
	source: text,
	enabled: flag,
	priority: number,

	// An unreadable error report is dropped, so that it doesn't make the whole plugin unreadable.
	lastError: FAILURE.nullable().catch(null),
	profileIds: z.array(text).optional(),
	settings: z.record(text, z.record(text, z.union([text, number, flag, z.array(text)]))).optional(),
	example: text.optional()
});

export const GAUGE = shapeOf<GaugeBar>({
	id: text,
	profileId: text,
	label: text,
	valueVar: text,
	maxVar: text,
	colours: shapeOf<GaugeBar["colours"]>({ normal: text, warn: text, critical: text }),
	thresholds: shapeOf<GaugeBar["thresholds"]>({ warnPct: number, criticalPct: number }),
	priority: number
});

export const ROOM = shapeOf<Room>({
	id: text,
	profileId: text,
	area: text,
	name: text,
	x: number,
	y: number,
	z: number,
	exits: z.array(shapeOf<Exit>({ direction: text, toRoomId: text.nullable(), commands: z.array(text).optional() })),
	note: text.nullable(),
	weight: number.positive(),
	isPinned: flag.optional()
});

/** Each setting is a row of its own, stored once the player has changed it. A new one needs no migration. */
export const SETTINGS: Fields<Settings> = {
	fontSize: number.positive(),
	scrollbackLines: z.int().positive(),
	localEcho: flag,
	commandSeparator: text.min(1),
	defaultKeepaliveSec: keepalive,
	keepScreenAwake: flag,
	stayConnected: flag,
	fitText: flag,
	plainHtmlWidgets: flag,
	autoMap: flag,
	mapGridSize: number.min(8).max(1024),
	mapLabels: flag
};
