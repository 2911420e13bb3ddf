-- name: Character sheet
-- version: 1.0
-- description: Your name, room and vitals as an HTML page, with buttons for common commands.

local PAGE = [[
<style>
  body { margin: 8px; color: #e6e6e6; font: 14px system-ui, sans-serif; }
  h1 { margin: 0; font-size: 16px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  small { color: #a9afba; font-size: 13px; font-weight: normal; }
  table { width: 100%; margin: 4px 0 6px; table-layout: fixed; border-spacing: 0; }
  th { color: #a9afba; font-size: 12px; font-weight: normal; text-align: left; }
  td { font-weight: 600; }
  nav { display: flex; gap: 6px; }
  a { flex: 1; border-radius: 8px; background: #2d6cdf; color: white; line-height: 44px; text-align: center; text-decoration: none; }
  a:active { opacity: 0.6; }
</style>
<h1>{{name}} <small>{{room}}</small></h1>
<table>
  <tr><th>Health</th><th>Mana</th><th>Moves</th></tr>
  <tr><td style="color: #ff8a80">{{hp}}</td><td style="color: #8ab4ff">{{mana}}</td><td style="color: #7bd88f">{{moves}}</td></tr>
</table>
<nav><a href="action:score">Score</a><a href="action:inventory">Items</a><a href="action:rest">Rest</a><a href="action:stand">Stand</a></nav>
]]

local sheet = widget{
  id = "sheet", kind = "html", title = "Character", dock = "top", height = 132,
  onTap = function(tap)
    if tap.id then send(tap.id) end
  end,
}

local function refresh()
  local vitals, room = getVar("$vitals") or {}, getVar("$room") or {}
  local values = { name = getVar("$session").character or "Adventurer", room = room.name }
  for _, key in ipairs{ "hp", "mana", "moves" } do
    values[key] = (vitals[key] or "—") .. " / " .. (vitals["max" .. key] or "—")
  end
  -- Values are escaped, so a room called "<b>" can't change the page.
  sheet:setHtml(PAGE, values)
end

refresh()
onGMCP("$vitals", refresh)
onGMCP("$room", refresh)
