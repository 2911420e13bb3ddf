-- name: Mini-map
-- version: 1.0
-- description: The rooms around you, floating over the game. Tap one to walk there.
-- setting: cells number 2 Rooms shown each way, from 1 to 6
-- setting: ink colour #5aa9ff Colour of your room

local settings, map = getVar("$settings"), getVar("$map")
local CELLS, SIDE = math.max(1, math.min(6, math.floor(settings.cells))), 150

local STEPS = {
  north = { 0, -1 }, northeast = { 1, -1 }, east = { 1, 0 }, southeast = { 1, 1 },
  south = { 0, 1 }, southwest = { -1, 1 }, west = { -1, 0 }, northwest = { -1, -1 },
}

local panel, hereId

local function draw()
  local width, height = panel:size()
  local here = hereId and map:room(hereId)
  if not here then
    return panel:draw({ { shape = "text", x = "50%", y = "50%", align = "center", size = 12, fill = "#a8a8b0", text = "No room yet" } }, { label = "No room yet" })
  end

  local cell = math.min(width, height) / (2 * CELLS + 1)
  local function centreOf(room) return width / 2 + (room.x - here.x) * cell, height / 2 + (room.y - here.y) * cell end

  local rooms, shown, shapes = map:near(here.id, CELLS), {}, {}
  for _, room in ipairs(rooms) do shown[room.id] = room end

  for _, room in ipairs(rooms) do
    local x, y = centreOf(room)
    for direction, step in pairs(STEPS) do
      local target = room.exits[direction]
      if target then
        -- An exit to a room that is not shown is a stub.
        local x2, y2 = x + step[1] * cell * 0.45, y + step[2] * cell * 0.45
        if shown[target] then x2, y2 = centreOf(shown[target]) end
        table.insert(shapes, { shape = "line", x1 = x, y1 = y, x2 = x2, y2 = y2, stroke = "#8b919c", strokeWidth = 1.5 })
      end
    end
  end

  for _, room in ipairs(rooms) do
    local x, y = centreOf(room)
    local side, isHere = cell * 0.56, room.id == here.id
    local stairs = room.exits.up and (room.exits.down and "↕" or "↑") or room.exits.down and "↓"
    table.insert(shapes, {
      shape = "rect", x = x - side / 2, y = y - side / 2, w = side, h = side, radius = 3,
      fill = isHere and settings.ink or "#3a3f4a", stroke = isHere and "white" or room.note and "#ffb74d" or "#8b919c",
    })
    table.insert(shapes, stairs and { shape = "text", x = x, y = y, align = "center", size = side * 0.8, fill = isHere and "black" or "white", text = stairs } or false)
    -- The whole cell takes the tap, since a room is smaller than a fingertip.
    table.insert(shapes, { shape = "rect", id = room.id, x = x - cell / 2, y = y - cell / 2, w = cell, h = cell, fill = "black", opacity = 0 })
  end

  panel:draw(shapes, { label = ("%s, with %d rooms nearby"):format(here.name, #rooms - 1) })
end

panel = widget{
  id = "map", kind = "canvas", title = "Mini-map", dock = "overlay", width = SIDE, height = SIDE,
  onResize = draw,
  onTap = function(tap)
    if not tap.id then return end
    local started, reason = map:walk(tap.id)
    if not started then echo(reason, { italic = true }) end
  end,
}
draw()

onGMCP("$room", function(room)
  hereId = room.id
  draw()
end)
