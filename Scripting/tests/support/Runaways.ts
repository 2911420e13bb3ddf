/** Which limit a script's failure must name. */
type Limit = "step" | "memory" | "stack overflow";

const MEBIBYTE = `local big = ("x"):rep(1 << 20) `;
const HALF = `local half = ("x"):rep(1 << 19) `;
const MANY = `local many = {} for i = 1, 20000 do many[i] = i end `;

const looping = (metamethod: string) => `setmetatable({}, { ${metamethod} = function() while true do end end })`;

const ENDLESS: Record<string, string> = {
	"an empty loop": "while true do end",
	"repeat": "repeat until false",
	"goto": "::again:: goto again",
	"a loop with a step of zero": "for i = 1, 0, 0 do end",
	"an iterator that never ends": "for _ in function() return 1 end do end",
	"arithmetic": "local n = 0 while true do n = (n * 3 + 1) % 1000 // 2 ~ 5 end",
	"globals": "n = 0 while true do n = n + 1 end",
	"calls": "local function f(a) return a end while true do f(1) end",
	"tail calls": "local function f() return f() end f()",
	"closures": "while true do local a local f = function() return a end end",
	"tables that are thrown away": "while true do local t = {} end",
	"insertions and removals": "local t = {} while true do t.a = 1 t.a = nil end",
	"table.insert and table.remove": "local t = {} while true do table.insert(t, 1) table.remove(t) end",
	"short concatenations": "local n = 0 while true do local s = 'a' .. n .. 'b' end",
	"remainders of huge numbers": "local a, b = 1e308, 3e-320 while true do local _ = a % b, a % b, a % b end",
	"bits of huge floats": "local a = 2 ^ 62 while true do local _ = a | a, a | a, a | a end",
	"bits of wide integers": "local a = 1 << 50 while true do local _ = a ~ a, a >> 1, ~a end",
	"products that wrap": "local a = 1 << 32 while true do local _ = a * a, a * a, a * a end",
	"sums of large integers": "local a = 1 << 62 while true do local _ = a + 1, a - 1, -a end",
	"shifts of large integers": "local a = -1 while true do local _ = a >> 1, a << 60, a >> 63 end",
	"quotients of large integers": "local a = math.mininteger while true do local _ = a // 3, a % 3, a // 7 end",
	"comparing large integers": "local a = 1 << 62 while true do if a < 1 or a <= 0.5 or a == 1.5 then break end end",
	"large integers with floats": "local a = 1 << 62 while true do local _ = a + 0.5, a / 3, a ^ 2 end",
	"a loop over large integers": "for i = math.mininteger, 0 do end",
	"a loop with no end but the largest integer": "for i = 1, math.huge do end",
	"large integers as keys": "local t, a, b = {}, 1 << 62, 2 ^ 62 for i = 0, 200 do t[a + i] = i end while true do local _ = t[a], t[b] end",
	"large integers turned to text": "local a = math.mininteger while true do local _ = a .. ('%x %d'):format(a, a) end",
	"large numerals": "while true do local _ = '9223372036854775807' | '0xffffffffffffffff' end",
	"large integers in math": "local a = math.mininteger while true do math.abs(math.fmod(math.floor(2 ^ 62), math.max(a, 3, 1.5))) end",
	"large random integers": "while true do math.random(1 << 55) end",
	"packing large integers": "while true do string.unpack('jjI16', string.pack('jjI16', -1, 1 << 62, 1)) end",
	"table.move at large indices": "table.move({}, 1 << 60, 1 << 61, 1 << 62)",
	"bit32": "local a = 1 << 62 while true do bit32.bxor(a, a, a, a, a, a, bit32.replace(a, a, 1, 2)) end",
	"huge floats turned to text": "local a = 1.7e308 while true do tostring(a) end",
	"floats turned to text": "while true do local s = 1 / 3 .. '' end",
	"tostring of tables": "local t = {} while true do tostring(t) end",
	"math calls": "while true do math.max(math.floor(1.5), math.random(10)) end",
	"pairs": "local t = { 1, 2, 3 } while true do for _ in pairs(t) do end end",
	"setmetatable": "local t = { __metatable = nil } while true do getmetatable(setmetatable(t, t)) end",

	"a stop caught by pcall": "while true do pcall(function() while true do end end) end",
	"a message handler that loops": "local function f() while true do end end xpcall(f, f)",
	"a message handler after an error": "xpcall(error, function() while true do end end)",
	"a message handler that fails": "local function f() error('x') end while true do xpcall(f, f) end",
	"caught errors": "while true do pcall(error, 'x') end",
	"caught type errors": "local function f() return nil + 1 end while true do pcall(f) end",
	"caught argument errors": "while true do pcall(string.rep) end",
	"caught stack overflows": "local function f() return 1 + f() end while true do pcall(f) end",
	"errors at the bottom of deep recursion": "local function f(n) if n > 0 then return 1 + f(n - 1) end while true do pcall(error, 'x', 9000) end end f(9000)",
	"errors at the end of a long function": "local f = load(('x = 1 '):rep(8000) .. 'x.y.z = 1') while true do pcall(f) end",
	"errors in a chunk with a long name": `${HALF}local f = load('error("x")', half) while true do pcall(f) end`,
	"errors about a type with a long name": `${HALF}local a, b = setmetatable({}, { __name = '\\0' .. half }), setmetatable({}, { __name = '\\0' .. half }) while true do pcall(math.max, a, b) end`,
	"an error object whose __tostring loops": "error(setmetatable({}, { __tostring = function() while true do end end }))",
	"nested pcalls": "local function f() pcall(f) pcall(f) end f()",

	"a loop in a coroutine": "coroutine.resume(coroutine.create(function() while true do end end)) while true do end",
	"a tree of coroutines": "local function f(n) if n > 0 then coroutine.wrap(f)(n - 1) coroutine.wrap(f)(n - 1) end end f(60)",
	"yields": "local f = coroutine.wrap(function() while true do coroutine.yield() end end) while true do f() end",
	"coroutines nested without end": "local function f() coroutine.wrap(f)() end while true do pcall(f) end",

	"a looping __index": "local _ = setmetatable({}, { __index = function() while true do end end }).x",
	"a long __index chain": "local t = {} for i = 1, 1900 do t = setmetatable({}, { __index = t }) end while true do local _ = t.x end",
	"a long __newindex chain": "local t = {} for i = 1, 1900 do t = setmetatable({}, { __newindex = t }) end while true do t.x = 1 end",
	"metamethod calls": "local t = setmetatable({}, { __add = function() return 1 end }) while true do local _ = t + t end",
	"a lying __len in table.insert": "table.insert(setmetatable({}, { __len = function() return 2e9 end }), 1, 0)",
	"a lying __len in table.remove": "table.remove(setmetatable({}, { __len = function() return 2e9 end }), 1)",
	"a lying __len in table.sort": "table.sort(setmetatable({}, { __len = function() return 2e9 end, __index = function() for _ = 1, 30 do end return 0 end }))",
	"a looping __tostring": `tostring(${looping("__tostring")})`,
	"a looping __tostring in format": `("%s"):format(${looping("__tostring")})`,
	"a looping __pairs": `pairs(${looping("__pairs")})`,
	"a looping __index in ipairs": `for _ in ipairs(${looping("__index")}) do end`,
	"a looping __index in gsub": `("x"):gsub(".", ${looping("__index")})`,
	"a looping __index in unpack": `table.unpack(${looping("__index")}, 1, 2)`,
	"a looping __newindex in insert": `table.insert(${looping("__newindex")}, 1)`,
	"a looping __len in concat": `table.concat(${looping("__len")})`,
	"a looping __lt in sort": `local t = ${looping("__lt")} table.sort({ t, t })`,
	"a looping __lt in math.max": `local t = ${looping("__lt")} pcall(math.max, t, t) while true do end`,
	"a looping __eq in move": `table.move(${looping("__eq")}, 1, 2, 2, {})`,
	"a reader that loops": "load(function() while true do end end)",
	"a lying __len in table.concat": "table.concat(setmetatable({}, { __len = function() return 2e15 end, __index = function() return '' end }))",
	"table.move over nothing": "table.move({}, 1, 2e9, 2)",
	"a comparator that loops": "table.sort({ 3, 2, 1 }, function() while true do end end)",
	"sorting again and again": `${MANY}while true do table.sort(many) end`,
	"inserting at the front": `${MANY}while true do table.insert(many, 1, 0) table.remove(many) end`,
	"the length of a table with holes": "local t = {} for i = 0, 50 do t[2 ^ i * 52] = 1 end while true do local _ = #t end",
	"next from a removed key": "local t = {} for i = 1, 20000 do t[-i] = i end for i = 1, 20000 do t[-i] = nil end while true do next(t, -1) end",
	"next over the holes in a list": `${MANY}for i = 2, #many - 1 do many[i] = nil end while true do next(many, 1) end`,
	"table.maxn": "local t = {} for i = 1, 20000 do t[-i] = i end while true do table.maxn(t) end",
	"a list that is filled from its end": "while true do local t = {} for i = 1000, 1, -1 do t[i] = i end end",
	"a queue": "local t, n = { 1 }, 1 while true do t[n + 1] = n t[n] = nil n = n + 1 end",
	"unpacking": `${MANY}while true do table.unpack(many) end`,
	"passing many arguments on": `${MANY}local function f(...) return f(...) end f(table.unpack(many))`,
	"many arguments to select": `${MANY}local function f(...) while true do select('#', ...) end end f(table.unpack(many))`,
	"many arguments to pcall": `${MANY}local function f(...) while true do pcall(pcall, pcall, pcall, type, ...) end end f(table.unpack(many))`,
	"a function with many parameters": "local f = load('return function(' .. ('a,'):rep(190) .. 'a) end')() while true do f() end",
	"many results wanted": "load('local function f() end while true do local ' .. ('a,'):rep(190) .. 'a = f() end')()",
	"a function with a large frame": "local f = load('if ... then print(' .. ('1,'):rep(240) .. '1) end') while true do f() end",

	"a backtracking pattern": "('a'):rep(90):find('.-.-.-.-.-%d')",
	"a greedy pattern": "('a'):rep(300):match('^a*a*a*a*a*a*$b?%d')",
	"optional items": "('a'):rep(40):match('^' .. ('a?'):rep(40) .. ('%a'):rep(40) .. '%d')",
	"many position captures": `${HALF}half = half .. ' y' while true do half:find('x?' .. ('()'):rep(32) .. 'y') end`,
	"a quadratic pattern": `${HALF}half:find('x*%d')`,
	"a shortest repeat before a literal": `${HALF}half = half .. ' y' half:find('x-y')`,
	"an unbalanced %b": "('('):rep(100000):find('%b()')",
	"a frontier": `${HALF}while true do half:find('%f[%d]') end`,
	"back references": `${HALF}half:find('(x*)%1%1%d')`,
	"a plain search that nearly matches": `${HALF}half:find(('x'):rep(1 << 18) .. 'y', 1, true)`,
	"a short plain search that nearly matches": `${HALF}while true do half:find('xxxxxxxxxxxxxxxy', 1, true) end`,
	"a long plain needle": `${HALF}while true do ('x'):find(half) end`,
	"patterns that are all different": "local n = 0 while true do n = n + 1 string.find('x', '[^%a' .. n .. ']+[%W%d]') end",
	"small matches": "while true do ('hp 10'):match('(%a+) (%d+)') end",
	"gmatch": `${HALF}while true do for _ in half:gmatch('.') do end end`,
	"gsub with empty matches": `${HALF}while true do half:gsub('', '') end`,
	"gsub with a looping function": "('x'):gsub('.', function() while true do end end)",
	"gsub nested in itself": "local function f() return (('xx'):gsub('.', function() pcall(f) end)) end f()",

	"upper on a long string": `${HALF}while true do half:upper() end`,
	"lower on mixed text": "local s = ('Aé'):rep(100000) while true do s:lower() end",
	"reverse": `${HALF}while true do half:reverse() end`,
	"sub": `${MEBIBYTE}while true do big:sub(2) end`,
	"rep of nothing": "while true do (''):rep(2e15) end",
	"byte": "local s = ('x'):rep(40000) while true do s:byte(1, -1) end",
	"comparing long strings": `${HALF}local other = half:sub(2) .. 'x' while true do local _ = half == other, half < other end`,
	"long keys": `${HALF}local t = {} while true do t[half] = 1 end`,
	"long keys of one length": "local stem, t = ('x'):rep(17000), {} for i = 100, 200 do t[stem .. i] = 1 end stem = stem .. 999 while true do local _ = t[stem] end",
	"a long numeral": "local s = ('1'):rep(100000) while true do local _ = s + 0 end",
	"short numerals": "while true do local _ = '1.5' + 0 end",
	"tonumber in a base": "local s = ('1'):rep(100000) while true do tonumber(s, 36) end",
	"format": "while true do ('%d %s %5.2f'):format(1, 'a', 1.5) end",
	"format with the widest numbers": "while true do ('%99.99f%.99e'):format(1e308, 1e-308) end",
	"format with zeros to trim": "while true do ('%.99g'):format(0.5) end",
	"format with %q": "local s = ('\\0'):rep(100000) while true do ('%q'):format(s) end",
	"utf8.len": `${HALF}while true do utf8.len(half) end`,
	"utf8.offset": `${HALF}while true do utf8.offset(half, 500000) end`,
	"utf8.codes over continuation bytes": "local s = 'a' .. ('\\x80'):rep(100000) local f = utf8.codes(s) while true do f(s, 1) end",
	"utf8.char": "while true do utf8.char(233, 8364, 128512) end",
	"packsize": "local s = (' '):rep(100000) while true do s:packsize() end",
	"pack and unpack": "while true do string.unpack('i4dz', string.pack('i4dz', 1, 1.5, 'a')) end",
	"unpack of an unfinished string": `${HALF}while true do pcall(string.unpack, 'z', half) end`,
	"pack of a string that ends in a zero": `${HALF}half = half .. '\\0' while true do pcall(string.pack, 'z', half) end`,
	"pack with padding": "while true do string.pack('c1000000', '') end",
	"collectgarbage": `${MANY}while true do collectgarbage() collectgarbage('count') end`,

	"a long source of its own": `local function unused() ${"x = x + 1 ".repeat(20_000)} end while true do end`,
	"loading again and again": "while true do load('return 1') end",
	"loading with a long mode": `${HALF}half = half .. 't' while true do load('', '', half) end`,
	"loading long source": "local s = ('x = x + 1 '):rep(100000) while true do load(s) end",
	"loading long comments": "local s = '--' .. ('x'):rep(100000) while true do load(s) end",
	"loading one long string": `${HALF}half = 'return "' .. half .. '"' while true do load(half) end`,
	"loading many functions": "local s = ('f = function() end '):rep(20000) while true do load(s) end",
	"loading from a reader that never ends": "load(function() return ' ' end)",
	"loading a long chain of or": "while true do load('return ' .. ('a or '):rep(20000) .. 'a') end",
	"loading many labels": "local t = {} for i = 1, 8000 do t[i] = '::l' .. i .. ':: x()' end while true do load(table.concat(t)) end",
	"loading many gotos": "while true do load('do ' .. ('goto done '):rep(20000) .. 'end ::done::') end",
	"loading deep nesting": "local s = 'return ' .. ('('):rep(100000) while true do load(s) end",
	"loading syntax errors": "while true do load('x = = 1') end"
};

const GREEDY: Record<string, string> = {
	"a doubling string": "local s = 'x' while true do s = s .. s end",
	"a doubling string under pcall": "local s = 'x' while true do pcall(function() s = s .. s end) end",
	"a huge rep": "('x'):rep(2e9)",
	"a huge separator": "(''):rep(2e15, 'x')",
	"a huge gsub": "local s = ('x'):rep(2000) s:gsub('.', s)",
	"a huge table.concat": `${HALF}table.concat({ half, half, half })`,
	"a huge format": `${HALF}string.format('%s%s%s', half, half, half)`,
	"a huge pack": `${HALF}string.pack('zzz', half, half, half)`,
	"a huge concatenation": `${MEBIBYTE}local _ = big .. big .. big .. big`
};

const DEEP: Record<string, string> = {
	"recursion": "local function f() return 1 + f() end f()",
	"recursion through __index": "local t = setmetatable({}, { __index = function(t, k) return t[k] end }) local _ = t.x",
	"recursion through __tostring": "tostring(setmetatable({}, { __tostring = function(t) return tostring(t) end }))",
	"recursion through sort": "local function f() table.sort({ 1, 2 }, f) end f()",
	"recursion through gsub": "local function f() ('x'):gsub('.', f) end f()",
	"recursion through coroutines": "local function f() coroutine.wrap(f)() end f()"
};

/** Undoes V8's hash of small integers, for results that share their low 16 bits. The large numbers invert its multipliers. */
export const COLLIDING_KEYS = [
	"local function times(a, b) return ((a >> 16) * b % 65536 * 65536 + (a & 65535) * b) & 0xffffffff end",
	"local function unshift(h, by) local r = h for k = by, 31, by do r = r ~ (h >> k) end return r end",
	"local t, first = {} for n = 1, 6000 do",
	"local h = times(unshift(times(unshift(times(n << 16 | n, 3369993785), 4), 3435973837), 12) + 1 & 0xffffffff, 3221192703)",
	"if h >= 2^31 then h = h - 2^32 end t[h] = true first = first or h end"
].join(" ");

const MANY_KEYS = "local t = {} for i = 1, 9000 do t['k' .. i] = i end";

/** Most of their time is the app's own work. */
const ENDLESS_CALLS: Record<string, string> = {
	"getVar of a large table": `${MANY_KEYS} setVar('t', t) while true do getVar('t') end`,
	"getVar of a dotted name": "while true do getVar('a.b.c.d.e.f.g.h.i') end",
	"getVar of the date": "while true do getVar('$date') end",
	"setVar of a large table": `${MANY_KEYS} while true do setVar('t', t) end`,
	"setVar of many small tables": "local t = {} for i = 1, 9000 do t[i] = {} end while true do setVar('t', t) end",
	"setVar of colliding keys": `${COLLIDING_KEYS} while true do setVar('t', t) end`,
	"setVar of new names": "for i = 1, 1e9 do setVar('v' .. i, i) end",
	"print": "while true do print(1) end",
	"print with a looping __tostring": `print(${looping("__tostring")})`,
	"print of many values": `${MANY}while true do print(table.unpack(many)) end`,
	"handles that are only waited for": "while true do local h = timer(1) h:cancel() h:wait() end",
	"a refused message": "while true do send{ msdp = 'LIST' } end",
	"a refused expansion": "while true do send('#set', { expand = true }) end",
	"cancelled line handlers": "for i = 1, 1e9 do onLine('a long literal number ' .. i, print):cancel() end",
	"cancelled regex handlers": "for i = 1, 1e9 do onLine({ regex = '(a+)+b' .. i }, print):cancel() end",
	"cancelled message handlers": "for i = 1, 1e9 do onGMCP('Package' .. i, print):cancel() end",
	"cancelled timers": "for i = 1, 1e9 do timer(i, print):cancel() end",
	"removed widgets": "while true do widget{ id = 'w', kind = 'text' }:remove() end",
	"a widget's size": "local w = widget{ id = 'w', kind = 'text' } while true do w:size() end",
	"appended text": "local w = widget{ id = 'w', kind = 'text' } while true do w:setText('a', { append = true }) end",
	"the largest picture": "local w, s = widget{ id = 'w', kind = 'canvas' }, {} for i = 1, 5000 do s[i] = { shape = 'rect', w = '5%', h = 4, fill = 'red' } end while true do w:draw(s) end",
	"the densest HTML": "local w, s = widget{ id = 'w', kind = 'html' }, ('<b>x</b>'):rep(32000) for i = 1, 1e9 do w:setHtml(s .. i) end",
	"a misspelt option": "while true do pcall(widget, { idd = 1 }) end"
};

function ending(limit: Limit, scripts: Record<string, string>): { name: string; source: string; limit: Limit }[] {
	return Object.entries(scripts).map(([name, source]) => ({ name, source, limit }));
}

/** One-line scripts that must each be stopped within one event. */
export const RUNAWAYS = [...ending("step", { ...ENDLESS, ...ENDLESS_CALLS, "colliding keys": `${COLLIDING_KEYS} while true do local _ = t[first] end` }), ...ending("memory", GREEDY), ...ending("stack overflow", DEEP)];

/** Lines that keep a little more on each run, and so must pass the memory limit over many events. */
export const LEAKS: Record<string, string> = {
	"strings": "kept[#kept + 1] = ('x'):rep(100000) .. #kept",
	"strings as keys": "kept[('x'):rep(200000) .. math.random()] = true",
	"strings as removed keys": "local t = { [('x'):rep(100000)] = 1 } t[next(t)] = nil kept[#kept + 1] = t",
	"numbers": "for i = 1, 20000 do kept[#kept + 1] = i end",
	"nested tables": "for i = 1, 10000 do kept = { kept } end",
	"emptied tables": "local t = {} for i = 1, 20000 do t[i] = i end for i = 1, 20000 do t[i] = nil end kept[#kept + 1] = t",
	"upvalues": "local before, s = kept, ('x'):rep(100000) kept = function() return before, s end",
	"metatables": "kept = setmetatable({}, { kept, ('x'):rep(100000) })",
	"the strings' metatable": "table.insert(getmetatable(''), ('x'):rep(100000))",
	"coroutines": "for i = 1, 1000 do kept[#kept + 1] = coroutine.create(type) end",
	"coroutines' locals": "local f = coroutine.wrap(function(s) coroutine.yield() end) f(('x'):rep(100000)) kept[#kept + 1] = f",
	"coroutines' deep stacks": "local function f(n) if n == 0 then coroutine.yield() return 0 end return 1 + f(n - 1) end local c = coroutine.wrap(f) c(5000) kept[#kept + 1] = c",
	"gmatch iterators": "kept[#kept + 1] = ('x'):rep(100000):gmatch('.')",
	"loaded constants": "kept[#kept + 1] = load('return \"' .. ('x'):rep(100000) .. '\"', '=')",
	"loaded code": "kept[#kept + 1] = load(('x = x + x '):rep(5000), '=')",
	"chunk names": "kept[#kept + 1] = load('', ('x'):rep(100000))"
};
