-- name: Text mapper
-- version: 1.0
-- description: Maps a game that sends no room data, by reading its rooms and following your steps.
-- setting: exits list "^%s*%[?%s*Exits?:(.*), ^%s*%[?%s*Obvious exits?:(.+)" Lua patterns for the line that lists a room's exits
-- setting: prompt text "^[^>']-%d[^>']*> ?" Lua pattern for the prompt
-- setting: failures list "go that way, no exit, is closed, be closed, are closed, is locked, too exhausted, too tired, need a boat, can't fly, blocks your way, humiliates you, no way!, in your dreams, too relaxed, on your feet, stand up first, room is private, not enough room, couldn't escape" Words that mean a step failed
-- setting: dark list "It is pitch black, It is too dark" How the game starts a room that you can't see
-- setting: jumps list "flee, recall, /, enter, goto, home" Commands that move you without using an exit

local settings, map = getVar("$settings"), getVar("$map")

-- Each direction's short name, its opposite, and its step east, south and up.
local WAYS = {
  north = { "n", "south", 0, -1, 0 }, south = { "s", "north", 0, 1, 0 },
  east = { "e", "west", 1, 0, 0 }, west = { "w", "east", -1, 0, 0 },
  northeast = { "ne", "southwest", 1, -1, 0 }, southwest = { "sw", "northeast", -1, 1, 0 },
  northwest = { "nw", "southeast", -1, -1, 0 }, southeast = { "se", "northwest", 1, 1, 0 },
  up = { "u", "down", 0, 0, 1 }, down = { "d", "up", 0, 0, -1 },
}

-- What each command asks for: a direction, "look" or "jump".
local MOVES = { l = "look", look = "look" }
for direction, way in pairs(WAYS) do MOVES[direction], MOVES[way[1]] = direction, direction end
local JUMPS = {}
for _, word in ipairs(settings.jumps) do JUMPS[word:lower()] = true end

local PATIENCE_SECONDS, MAX_LINES, MAX_MOVES, MAX_TITLE, MAX_GAP = 3, 60, 100, 64, 4

local hereId -- nil while the player's room is not known
local moves = {} -- sent, and not yet answered
local reply, replyIsRead = {}, false -- the game's lines since its last prompt

-- Reading a room ------------------------------------------------------------

-- Only letters count, so wrapping and a map drawn beside the text change nothing.
local function fingerprint(text)
  local letters, hash = text:gsub("%[.%]", ""):gsub("%A", ""):sub(1, 1000), 0
  for index = 1, #letters do hash = (hash * 131 + letters:byte(index)) % 2147483647 end
  return ("%x"):format(hash)
end

local function isIndented(text) return text ~= nil and text:find("^%s%s+%S") ~= nil end

local function findTitle()
  for index, text in ipairs(reply) do
    if #text <= MAX_TITLE and text:find("^[%u%d%[]") and not text:find("[.!?:,'\"]%s*$") then return index end
  end
  for index, text in ipairs(reply) do
    if text:find("^%S") and isIndented(reply[index + 1]) then return index end
  end
end

local function readRoom(title, last, exits)
  local name = reply[title]:match("^(.-)%s*$")
  return { name = name, exits = exits, print = fingerprint(table.concat(reply, "", title, last)), isBrief = title == last }
end

local function readExits(list)
  local exits = {}
  for word in list:lower():gmatch("%a+") do
    if WAYS[MOVES[word]] then exits[MOVES[word]] = true end
  end
  return exits
end

-- Knowing a room ------------------------------------------------------------

-- A room's id is its text's fingerprint and a number, so the map itself lists the rooms that look alike.
local function lookAlikes(seen)
  local rooms, number, last = {}, 0, 0
  repeat
    number = number + 1
    local room = map:room(seen.print .. "-" .. number)
    if room then rooms[#rooms + 1], last = room, number end
  until number > last + MAX_GAP
  return rooms, seen.print .. "-" .. (last + 1)
end

local function printOf(room) return room.id:match("^%x+") end

local function beyond(room, direction)
  local id = room and room.exits[direction]
  return type(id) == "string" and map:room(id) or nil
end

-- The title is enough when the description is missing, or is new, as at nightfall.
local function looksLike(room, seen)
  if not room or room.name ~= seen.name then return false end
  return printOf(room) == seen.print or seen.isBrief or not map:room(seen.print .. "-1")
end

local function hasSameExits(room, seen)
  for direction in pairs(seen.exits and WAYS or {}) do
    if (room.exits[direction] == nil) ~= (seen.exits[direction] == nil) then return false end
  end
  return true
end

local function only(rooms, test)
  local found
  for _, room in ipairs(rooms) do
    if test(room) then
      if found then return nil end
      found = room
    end
  end
  return found
end

-- Which known room an unexplored exit has led to, if any. This is what closes a loop.
local function closeLoop(here, direction, seen, alike)
  local _, back, east, south, up = table.unpack(WAYS[direction])
  for _, room in ipairs(alike) do
    local behind = beyond(room, back)
    local isInPlace = room.x == here.x + east and room.y == here.y + south and room.z == here.z + up
    if room.id ~= here.id and (behind and behind.id == here.id or isInPlace and not behind) then return room end
  end

  -- Few games fit a grid, so a room like no other is itself wherever it was drawn.
  local room = #alike == 1 and alike[1]
  if not room or printOf(here) == seen.print or not hasSameExits(room, seen) then return nil end
  local behind = beyond(room, back)
  return not behind and room or nil
end

-- After a flee, a recall or a login. Among rooms that look alike, it prefers one next door.
local function locate(here, seen, alike, isLook)
  if isLook and looksLike(here, seen) then return here end
  local neighbours = {}
  for direction in pairs(WAYS) do neighbours[#neighbours + 1] = beyond(here, direction) end
  return only(neighbours, function(room) return looksLike(room, seen) and hasSameExits(room, seen) end)
    or only(alike, function(room) return hasSameExits(room, seen) end)
end

-- Following steps -----------------------------------------------------------

-- A move that the game answered a while ago without a room has failed, in words that we don't know.
local function dropStaleMoves()
  while moves[1] and moves[1].answeredAt and getVar("$now") - moves[1].answeredAt > PATIENCE_SECONDS do table.remove(moves, 1) end
end

local function explains(move, here, seen)
  if move == "look" then return not here or looksLike(here, seen) end
  if move == "jump" or not here or not seen.exits then return true end
  local known = beyond(here, move)
  if known then return looksLike(known, seen) end
  return here.exits[move] ~= nil and seen.exits[WAYS[move][2]] ~= nil
end

-- The first move that explains the room led to it, and those before it failed.
local function takeMove(here, seen)
  dropStaleMoves()
  local taken = 1
  for index, move in ipairs(moves) do
    if explains(move.kind, here, seen) then
      taken = index
      break
    end
    if not move.answeredAt then break end
  end
  local move
  for _ = 1, taken do move = table.remove(moves, 1) end
  return move and move.kind
end

local function report(id, seen, via)
  local known = id and map:room(id)
  local exits = seen.exits or {}
  -- Some games hide a closed door, and some list no exits at all, so those already walked are kept.
  for direction, target in pairs(known and known.exits or {}) do
    if target ~= true or not seen.exits then exits[direction] = true end
  end
  if via and not seen.exits then exits[WAYS[via][2]] = true end
  hereId = id
  setVar("$room", { id = id, name = seen.name, exits = exits, via = via or false })
end

local function arrive(seen)
  reply, replyIsRead = {}, true
  local here = hereId and map:room(hereId)
  local move = takeMove(here, seen)
  local direction = here and WAYS[move] and move
  local known = direction and beyond(here, direction)
  if looksLike(known, seen) then return report(known.id, seen, direction) end

  local alike, newId = lookAlikes(seen)
  if direction then
    local room = closeLoop(here, direction, seen, alike)
    return report(room and room.id or newId, seen, direction)
  end
  local room = locate(here, seen, alike, move ~= "jump" or #alike == 0)
  -- With several to choose from, or the map still loading, it waits for a room that it can be sure of.
  local _, loading = map:room(newId)
  report(room and room.id or (#alike < 2 and not loading and newId or nil), seen)
end

-- In the dark, only exits that were walked before can be followed.
local function arriveUnseen()
  replyIsRead = true
  dropStaleMoves()
  local move = table.remove(moves, 1)
  if not move or move.kind == "look" then return end
  local room = beyond(hereId and map:room(hereId), move.kind)
  report(room and room.id, { name = room and room.name or "" })
end

-- Without a line of exits, a room is a title over an indented description, of which only the first line is sure.
local function endReply()
  local title = not replyIsRead and moves[1] and findTitle()
  if title and isIndented(reply[title + 1]) then
    arrive(readRoom(title, title + 1))
  elseif not replyIsRead and moves[1] and #reply > 0 then
    moves[1].answeredAt = moves[1].answeredAt or getVar("$now")
  end
  reply, replyIsRead = {}, false
end

local function isFailure(text)
  text = text:lower()
  for _, words in ipairs(settings.failures) do
    if text:find(words:lower(), 1, true) then return true end
  end
end

local function readLine(text)
  for _, pattern in ipairs(settings.exits) do
    local list = text:match(pattern)
    local title = list and (findTitle() or #reply == 1 and 1)
    if title then return arrive(readRoom(title, #reply, readExits(list))) end
  end
  for _, start in ipairs(settings.dark) do
    if text:sub(1, #start) == start then return arriveUnseen() end
  end
  -- A description or another player's words may hold the same words as a failure.
  if moves[1] and not findTitle() and not text:find(",? ['\"]") and isFailure(text) then
    table.remove(moves, 1)
    replyIsRead = true
  elseif text:find("%S") then
    if #reply == MAX_LINES then table.remove(reply, 1) end
    reply[#reply + 1] = text
  end
end

local reader = onLine(function(text, line)
  -- A reply may start on the prompt's own line.
  local _, promptEnd = text:sub(1, 200):find(settings.prompt)
  if promptEnd or line.prompt then endReply() end
  if promptEnd or not line.prompt then readLine(text:sub((promptEnd or 0) + 1, (promptEnd or 0) + 500)) end
end)

onLine({ source = "sent" }, function(command)
  local word, rest = command:lower():match("^%s*(%S*)%s*(.?)")
  local kind = JUMPS[word] and "jump" or rest == "" and MOVES[word]
  dropStaleMoves()
  if kind and #moves < MAX_MOVES then moves[#moves + 1] = { kind = kind } end
end)

-- A game that reports its own rooms knows them better.
onGMCP("$room", function(room)
  if room.id and not room.id:find("^%x+%-%d+$") then reader:cancel() end
end)

onGMCP("$disconnect", function()
  hereId, moves, reply = nil, {}, {}
end)
