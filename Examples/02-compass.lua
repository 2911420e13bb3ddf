-- name: Exit compass
-- version: 1.0
-- description: Lights up the room's exits, and walks when you tap one.

-- Each key's direction, caption, column and row.
local KEYS = {
  { "northwest", "NW", 0, 0 }, { "north", "N", 1, 0 }, { "northeast", "NE", 2, 0 }, { "up", "Up", 3.2, 0 },
  { "west", "W", 0, 1 }, { "look", "Look", 1, 1 }, { "east", "E", 2, 1 },
  { "southwest", "SW", 0, 2 }, { "south", "S", 1, 2 }, { "southeast", "SE", 2, 2 }, { "down", "Down", 3.2, 2 },
}
local COLUMNS, ROWS, GAP = 4.2, 3, 4

local compass
local exits = {}

local function draw()
  local width, height = compass:size()
  local keyWidth, keyHeight = math.min(72, width / COLUMNS), height / ROWS
  local margin = (width - keyWidth * COLUMNS) / 2
  local shapes, spoken = {}, {}

  for _, key in ipairs(KEYS) do
    local command, caption, column, row = table.unpack(key)
    local open = exits[command] ~= nil
    local usable = open or command == "look"
    local x, y = margin + column * keyWidth, row * keyHeight

    -- Only a shape with an id takes a tap, so a closed exit ignores it.
    table.insert(shapes, {
      shape = "rect", id = usable and command or nil, fill = open and "#2d6cdf" or "#23262d",
      x = x + GAP / 2, y = y + GAP / 2, w = keyWidth - GAP, h = keyHeight - GAP, radius = 8,
    })
    table.insert(shapes, {
      shape = "text", text = caption, size = 13, bold = open, fill = usable and "white" or "#8b919c",
      x = x + keyWidth / 2, y = y + keyHeight / 2, align = "center",
    })
    if open then table.insert(spoken, command) end
  end

  compass:draw(shapes, { label = #spoken > 0 and "Exits: " .. table.concat(spoken, ", ") or "No known exits" })
end

compass = widget{
  id = "compass", kind = "canvas", title = "Exits", dock = "bottom", height = 132,
  onResize = draw,
  onTap = function(tap)
    if tap.id then send(tap.id) end
  end,
}
draw()

onGMCP("$room", function(room)
  exits = room.exits
  draw()
end)
