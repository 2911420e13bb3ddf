-- name: Vitals bars
-- version: 1.0
-- description: Health, mana and moves as bars that follow the game.

local BARS = {
  { key = "hp", name = "Health", short = "HP", colour = "#c0392b" },
  { key = "mana", name = "Mana", short = "MP", colour = "#2d6cdf" },
  { key = "moves", name = "Moves", short = "MV", colour = "#1f7a45" },
}

local panel = widget{ id = "vitals", kind = "canvas", title = "Vitals", dock = "top", height = 36 }

local function percent(number)
  return number .. "%"
end

local function draw(vitals)
  local shapes, spoken = {}, {}
  local slot = 99 / #BARS

  for index, bar in ipairs(BARS) do
    local value, max = vitals[bar.key], vitals["max" .. bar.key]
    local known = value and max and max > 0
    local share = known and math.max(0, math.min(1, value / max)) or 0
    local reading = known and ("%d/%d"):format(value, max) or "—"
    local left, width = 1 + (index - 1) * slot, slot - 1

    table.insert(shapes, { shape = "rect", x = percent(left), y = "15%", w = percent(width), h = "70%", radius = 6, fill = "#2a2d34" })
    table.insert(shapes, { shape = "rect", x = percent(left), y = "15%", w = percent(width * share), h = "70%", radius = 6, fill = bar.colour })
    table.insert(shapes, {
      shape = "text", x = percent(left + width / 2), y = "50%", align = "center",
      text = bar.short .. " " .. reading, size = 12, bold = true, fill = "white",
    })
    table.insert(spoken, bar.name .. (known and (" %d of %d"):format(value, max) or " unknown"))
  end

  panel:draw(shapes, { label = table.concat(spoken, ", ") })
end

draw{}

-- $vitals has the same shape on every game, whatever its server calls these numbers.
onGMCP("$vitals", draw)
