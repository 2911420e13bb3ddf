-- name: Tabbed chat
-- version: 1.1
-- description: Keeps chat in a panel, with a tab for each channel.

local MAX_TABS, MAX_MESSAGES = 7, 200
local LETTER_WIDTH = 7.3

local channels, messages, unread = { "all" }, {}, {}
local lastHeard, heard = {}, 0
local current = "all"
local tabs, log

-- A letter may take several bytes, so a name is cut where utf8 says that one begins.
local function cut(name, letters)
  local after = utf8.offset(name, math.max(1, letters) + 1)
  return after and name:sub(1, after - 1) or name
end

local function drawTabs()
  local shapes = {}
  local width = 100 / #channels
  local letters = math.floor(tabs:size() / #channels / LETTER_WIDTH) - 1
  for index, channel in ipairs(channels) do
    local left, chosen = (index - 1) * width, channel == current
    table.insert(shapes, { shape = "rect", id = channel, x = left .. "%", w = width .. "%", h = "100%", fill = "#23262d" })
    if chosen then table.insert(shapes, { shape = "rect", x = left .. "%", y = "94%", w = width .. "%", h = "6%", fill = "#5aa9ff" }) end
    table.insert(shapes, {
      shape = "text", x = (left + width / 2) .. "%", y = "50%", align = "center", size = 12, bold = chosen, fill = chosen and "#5aa9ff" or "white",
      text = cut(channel, letters) .. (unread[channel] and "•" or ""),
    })
  end
  tabs:draw(shapes, { label = "Channels: " .. table.concat(channels, ", ") .. ". Showing " .. current })
end

local function choose(channel)
  local lines = {}
  for _, message in ipairs(messages) do
    if channel == "all" or channel == message.channel then table.insert(lines, message.line) end
  end
  current, unread[channel] = channel, nil
  log:setText(table.concat(lines, "\n"))
  drawTabs()
end

-- When the row is full, the channel that has been quiet longest makes way. Its messages stay under "all".
local function addTab(channel)
  heard = heard + 1
  lastHeard[channel] = heard
  local quietest
  for index, known in ipairs(channels) do
    if known == channel then return end
    if index > 1 and known ~= current and (not quietest or lastHeard[known] < lastHeard[channels[quietest]]) then quietest = index end
  end
  if #channels == MAX_TABS then
    local dropped = table.remove(channels, quietest)
    lastHeard[dropped], unread[dropped] = nil, nil
  end
  table.insert(channels, channel)
end

tabs = widget{
  id = "tabs", kind = "canvas", title = "Channels", dock = "top", height = 44, onResize = drawTabs,
  onTap = function(tap)
    if tap.id then choose(tap.id) end
  end,
}
log = widget{ id = "chat", kind = "text", title = "Chat", dock = "top", height = 96 }
drawTabs()

onGMCP("$chat", function(chat)
  -- Some games put the speaker in the text, and some don't.
  local named = not chat.from or chat.text:find(chat.from, 1, true)
  local line = (named and "" or "\27[1m" .. chat.from .. ":\27[0m ") .. chat.ansi .. "\27[0m"

  table.insert(messages, { channel = chat.channel, line = line })
  if #messages > MAX_MESSAGES then table.remove(messages, 1) end

  if current == "all" or current == chat.channel then
    log:setText(line, { append = true })
  else
    unread[chat.channel] = true
  end
  addTab(chat.channel)
  drawTabs()
end)
