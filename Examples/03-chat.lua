-- name: Tabbed chat
-- version: 1.0
-- description: Keeps chat in a panel, with a tab for each channel.

local MAX_TABS, MAX_MESSAGES = 5, 200

local channels, messages, unread = { "all" }, {}, {}
local current = "all"
local tabs, log

local function drawTabs()
  local shapes = {}
  local width = 100 / #channels
  for index, channel in ipairs(channels) do
    local left, chosen = (index - 1) * width, channel == current
    table.insert(shapes, { shape = "rect", id = channel, x = left .. "%", w = width .. "%", h = "100%", fill = "#23262d" })
    if chosen then table.insert(shapes, { shape = "rect", x = left .. "%", y = "94%", w = width .. "%", h = "6%", fill = "#5aa9ff" }) end
    table.insert(shapes, {
      shape = "text", x = (left + width / 2) .. "%", y = "50%", align = "center", size = 12, bold = chosen, fill = chosen and "#5aa9ff" or "white",
      text = channel:sub(1, 7) .. (unread[channel] and "•" or ""),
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

local function addTab(channel)
  for _, known in ipairs(channels) do
    if known == channel then return end
  end
  if #channels < MAX_TABS then table.insert(channels, channel) end
end

tabs = widget{
  id = "tabs", kind = "canvas", title = "Channels", dock = "top", height = 44,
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
