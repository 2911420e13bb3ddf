-- name: Prompt gauges
-- version: 1.0
-- description: Fills the gauges from the prompt, for a game that sends no vitals.
-- setting: prompt text "" Your prompt, if it isn't read as it is. Write %h %m %v for health, mana and moves, %H %M %V for their maximums, and * for anything else

local described = getVar("$settings").prompt

local NAMES = {
  h = "hp", hp = "hp", hit = "hp", hits = "hp", health = "hp",
  m = "mana", mn = "mana", ma = "mana", mp = "mana", sp = "mana", mana = "mana",
  v = "moves", mv = "moves", move = "moves", moves = "moves", ep = "moves", st = "moves",
}
local CODES = { h = "hp", H = "maxhp", m = "mana", M = "maxmana", v = "moves", V = "maxmoves" }
local MAX_PROMPT = 200

-- The highest values seen stand in for maximums that neither the prompt nor the game gives.
local highest, reported = {}, {}

local function readPairs(text, pattern, nameComesFirst)
  local vitals, count = {}, 0
  for first, second, third in text:gmatch(pattern) do
    local word, value, max = third, first, second
    if nameComesFirst then word, value, max = first, second, third end
    local name = NAMES[word:lower()]
    -- Beside mana, "mp" means movement points.
    if name == "mana" and vitals.mana and word:lower() == "mp" then name = "moves" end
    if name and not vitals[name] then
      vitals[name], vitals["max" .. name], count = tonumber(value), tonumber(max), count + 1
    end
  end
  return vitals.hp and vitals, count
end

-- Reads prompts such as "22H 100M 80V >", "<20/35hp 100/100m>" and "HP:20(35) SP:9(9) >".
local function readUsual(text, isPrompt)
  local head = text:match("^[<%[(]?%s*%-?%w+[%s:=/(%d][^>]*>") or text:match("^[<%[(]?%-?%w+>") or isPrompt and text
  if not head or head:find("['\"]") then return nil end
  local after, afterCount = readPairs(head, "(%-?%d+)[/(]?(%d*)%)? ?(%a+)")
  local before, beforeCount = readPairs(head, "(%a+)[:=]? ?(%-?%d+)[/(]?(%d*)", true)
  local vitals, count = after, afterCount
  if before and (not after or head:find("^%W*%a")) then vitals, count = before, beforeCount end
  -- One number could be any line's. It takes a second, or the prompt's own ending.
  return (count > 1 or head:find("^%W*%d[%d/]*%a+%W*>")) and vitals or nil
end

local function readerOf(description)
  local names = {}
  local pattern = description:match("^%s*(.-)%s*$"):gsub("(%%?)(.)", function(percent, character)
    if percent ~= "" and CODES[character] then
      names[#names + 1] = CODES[character]
      return "(%-?%d+)"
    end
    if percent == "" and character == "*" then return ".-" end
    return ((percent .. character):gsub("%p", "%%%0"))
  end)
  return function(text)
    local values, vitals = { text:match("^%s*" .. pattern) }, {}
    for index, name in ipairs(names) do vitals[name] = tonumber(values[index]) end
    return next(vitals) and vitals
  end
end

local read = described:find("%S") and readerOf(described) or readUsual

local function addMaximums(vitals)
  local known = getVar("$vitals") or {}
  for _, name in ipairs{ "hp", "mana", "moves" } do
    local max = "max" .. name
    local isFromGame = known[max] and known[max] ~= reported[max]
    if vitals[name] and not vitals[max] and not isFromGame then
      highest[name] = math.max(highest[name] or 1, vitals[name])
      vitals[max] = highest[name]
    end
  end
end

onLine("%d", function(text, line)
  local vitals = read(text:sub(1, MAX_PROMPT), line.prompt)
  if not vitals then return end
  addMaximums(vitals)
  for name, value in pairs(vitals) do reported[name] = value end
  setVar("$vitals", vitals)
end)

-- The score of Diku and ROM games gives the true maximums.
onLine("^You have %-?%d+[/(](%d+)%)? hit, %-?%d+[/(](%d+)%)? mana,? a?n?d? ?%-?%d+[/(](%d+)%)? movement", function(_, line)
  highest.hp, highest.mana, highest.moves = tonumber(line.captures[1]), tonumber(line.captures[2]), tonumber(line.captures[3])
end)

onGMCP("$disconnect", function() highest, reported = {}, {} end)
