---@meta

-- Mud Client's plugin API, for the Lua language server. The manual is docs/plugins.md.

---@alias Value string|number|boolean|table
---@alias Scope "profile"|"session"|"plugin"

---Points, or a share of the widget such as "50%".
---@alias Length number|string

---@class CommandOptions
---@field expand? boolean Passes the command through the separator and aliases.
---@field echo? boolean False leaves the command out of the output.

---@class ProtocolMessage
---@field gmcp? string The GMCP package.
---@field msdp? string The MSDP command.
---@field event? string An event for the session's plugins, which never goes to the server.
---@field data? Value
---@field raw? string In place of data, a GMCP body that is not JSON.

---Sends a command or a protocol message to the game, or an event to the session's plugins.
---@param text string
---@param options? CommandOptions
---@return true|nil sent
---@return string? reason
---@overload fun(message: ProtocolMessage): true|nil, string?
function send(text, options) end

---@class Look
---@field fg? string A CSS colour.
---@field bg? string A CSS colour.
---@field bold? boolean
---@field underline? boolean
---@field italic? boolean
---@field inverse? boolean
---@field strikethrough? boolean
---@field command? string Makes the text tappable.

---@class EchoSpan: Look
---@field text string|number

---@class EchoOptions: Look
---@field notify? boolean An alert, in place of a line.
---@field chat? string Posts to this channel of Chat instead.
---@field from? string The speaker, with chat.

---Shows text to the player, with its ANSI colours.
---@param text string|number|(string|EchoSpan|Span)[]
---@param options? EchoOptions
function echo(text, options) end

---@class Date
---@field year integer
---@field month integer
---@field day integer
---@field hour integer
---@field min integer
---@field sec integer
---@field wday integer Sunday is 1.

---@class Session
---@field name string
---@field host string
---@field port integer
---@field character? string
---@field connected boolean

---@class Vitals
---@field hp? number
---@field maxhp? number
---@field mana? number
---@field maxmana? number
---@field moves? number
---@field maxmoves? number

---@class Room
---@field id? string Nil where the room can't be mapped.
---@field name string
---@field area string
---@field exits table<string, string|true> From a long direction to a room's id, or to true.

---@class RoomReport
---@field id? string|number Nil where the room can't be mapped.
---@field name? string
---@field area? string
---@field exits? table<string, string|number|boolean> From a direction to a room's id, or to true.
---@field via? string|false The direction that led here, or false if no exit did.

---@class MappedRoom: Room
---@field id string
---@field x integer Eastwards.
---@field y integer Southwards.
---@field z integer Upwards.
---@field note? string

---@class Map
local map = {}

---@param id string|number
---@return MappedRoom?
function map:room(id) end

---The rooms whose name or note holds the text, in any letter case.
---@param text string
---@return MappedRoom[]
function map:find(text) end

---The rooms within that many cells each way, on the room's floor and in its area.
---@param id string|number
---@param cells integer
---@return MappedRoom[]
function map:near(id, cells) end

---The commands that lead from one room to the other.
---@param from string|number
---@param to string|number
---@return string[]?
function map:route(from, to) end

---Starts walking to a room.
---@param id string|number
---@return true|nil walking
---@return string? reason
function map:walk(id) end

---@class Chat
---@field channel string
---@field from? string
---@field text string Without colours.
---@field ansi string

---Returns a copy of a variable, or nil.
---@param name string
---@param scope? Scope
---@return any
---@overload fun(name: "$now"): number
---@overload fun(name: "$date"): Date
---@overload fun(name: "$session"): Session
---@overload fun(name: "$vitals"): Vitals?
---@overload fun(name: "$room"): Room?
---@overload fun(name: "$map"): Map
---@overload fun(name: "$settings"): table<string, any>
function getVar(name, scope) end

---Stores a copy of a value; nil deletes.
---@param name string
---@param value Value?
---@param scope? Scope
---@overload fun(name: "$vitals", value: Vitals)
---@overload fun(name: "$room", value: RoomReport)
---@overload fun(name: "$input", value: string?)
function setVar(name, value, scope) end

---@class Handle
local handle = {}

---Ends a handler or a timer. It is safe at any time.
function handle:cancel() end

---Suspends the caller until the handle next fires, and returns what its function would get. A timer gives true.
---Otherwise it returns nil and "timeout", "cancelled" or "disconnected".
---@param seconds? number How long to wait at most.
---@return any ...
function handle:wait(seconds) end

---@class Span
---@field text string
---@field fg? string #rrggbb, or nil for the default.
---@field bg? string #rrggbb, or nil for the default.
---@field bold boolean
---@field underline boolean
---@field italic boolean
---@field inverse boolean
---@field strikethrough boolean

---@class Line
---@field captures table<integer|string, string> By number, and a regex's named groups by name.
---@field ansi string The text with its colours.
---@field spans Span[]
---@field time number Seconds since 1970.
---@field prompt boolean
---@field gagged boolean

---@class LineResult
---@field gag? boolean Hides the line, or swallows the command.
---@field replace? string Changes it for later handlers and the screen.
---@field display? string Changes it on the screen alone.
---@field prefix? string Goes in front of it on the screen.

---@alias LineHandler fun(text: string, line: Line): LineResult?

---@class LineOptions
---@field pattern? string A Lua pattern.
---@field regex? string A regular expression, in place of pattern.
---@field once? boolean Cancels the handler at its first match.
---@field gag? boolean Hides each matching line, or swallows each matching command.
---@field source? "server"|"input"|"sent"

---Calls fn for each server line, or each that matches.
---@param pattern string
---@param fn? LineHandler Leave it out for a handle that is only waited for.
---@return Handle
---@overload fun(fn?: LineHandler): Handle
---@overload fun(options: LineOptions, fn?: LineHandler): Handle
function onLine(pattern, fn) end

---Calls fn for a package and those below it. "*" is every server package.
---@param name string
---@param fn? fun(data: any, package: string, replayed: boolean) Leave it out for a handle that is only waited for.
---@return Handle
---@overload fun(name: "$vitals", fn: fun(data: Vitals, package: string, replayed: boolean)): Handle
---@overload fun(name: "$room", fn: fun(data: Room, package: string, replayed: boolean)): Handle
---@overload fun(name: "$chat", fn: fun(data: Chat, package: string, replayed: boolean)): Handle
---@overload fun(name: "$connect", fn: fun(data: nil, package: string, replayed: boolean)): Handle
---@overload fun(name: "$disconnect", fn: fun(data: nil, package: string, replayed: boolean)): Handle
---@overload fun(name: "$event", fn: fun(data: any, package: string, replayed: boolean)): Handle
function onGMCP(name, fn) end

---@class TimerOptions
---@field repeating? boolean

---Calls fn after a delay. Time runs only while connected.
---@param seconds number
---@param fn? fun() Leave it out for a handle that is only waited for.
---@param options? TimerOptions
---@return Handle
function timer(seconds, fn, options) end

---Writes to the plugin's console.
---@param ... any
function print(...) end

---@class Tap
---@field id? string The topmost shape with an id, or an HTML action's name.
---@field x number
---@field y number

---@class WidgetOptions
---@field id string
---@field kind "canvas"|"html"|"text"
---@field title? string
---@field dock? "top"|"side"|"bottom"|"overlay"
---@field height? number
---@field width? number An overlay's width.
---@field wrap? boolean False keeps a text widget's columns.
---@field fontSize? number A text widget's, from 6 to 48.
---@field onTap? fun(tap: Tap)
---@field onHold? fun(tap: Tap)
---@field onSwipe? fun(tap: Tap, direction: "left"|"right"|"up"|"down")
---@field onResize? fun(width: number, height: number)

---@class Shape
---@field shape "rect"|"circle"|"line"|"arc"|"path"|"text"
---@field fill? string A CSS colour.
---@field stroke? string A CSS colour.
---@field strokeWidth? Length
---@field opacity? number From 0 to 1.
---@field id? string
---@field x? Length
---@field y? Length
---@field w? Length
---@field h? Length
---@field radius? Length
---@field r? Length
---@field x1? Length
---@field y1? Length
---@field x2? Length
---@field y2? Length
---@field from? number Degrees, clockwise from the top.
---@field to? number
---@field d? string SVG path data.
---@field text? string|number
---@field size? Length
---@field align? "left"|"center"|"right"
---@field bold? boolean

---@class DrawOptions
---@field label? string What a screen reader says.

---@class TextOptions
---@field append? boolean Adds a line, and keeps the last 2,000.

---@class Widget
local w = {}

---Makes a widget, or returns the one that has this id.
---@param options WidgetOptions
---@return Widget
function widget(options) end

---Replaces a canvas's picture.
---@param shapes Shape[]
---@param options? DrawOptions
function w:draw(shapes, options) end

---Replaces a text widget's ANSI text, or adds to it.
---@param text string|number
---@param options? TextOptions
function w:setText(text, options) end

---Replaces an HTML widget's page. Each {{key}} becomes that value, escaped.
---@param html string
---@param values? table
function w:setHtml(html, values) end

---@return number width
---@return number height
function w:size() end

---Takes the widget off the screen, and frees its id.
function w:remove() end
