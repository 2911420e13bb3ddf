-- name: Chat capture
-- version: 1.0
-- description: Copies tells and the usual channels to Chat, for a game that doesn't report them.
-- setting: channels list "gossip, chat, ooc, auction, shout, holler, yell, congrat, grats, newbie, question, answer, music, clan, group, public" Channels to copy
-- setting: says boolean true Copy what is said in the room

local settings = getVar("$settings")

local CHANNELS = {}
for _, name in ipairs(settings.channels) do CHANNELS[name:lower()] = name:lower() end
CHANNELS.say = settings.says and "say" or nil
for _, verb in ipairs{ "tell", "page", "paged", "whisper", "reply", "replie" } do CHANNELS[verb] = "tell" end

-- "gossip" and "gossips" both name the channel gossip.
local function channelOf(word)
  word = word:lower()
  return CHANNELS[word] or CHANNELS[word:match("^(.*)s$") or ""]
end

-- Reads "[Public] Ann says, ..." and "Ann tells you, '...'". Only the words before the speech count.
local function read(text)
  local tag, speaker = text:match("^[%[<(]%s*(%a+)%s*[%]>)]:?%s*(%S*)")
  if tag then return channelOf(tag), speaker:match("^%a+") end

  local lead = text:match("^(%u[%w%s'-]-)[,:]? ['\"]") or text:match("^(%u[%w%s'-]-): ")
  if not lead then return nil end
  for before, word, after in lead:gmatch("() (%a+)()") do
    local channel, rest = channelOf(word), lead:sub(after)
    -- A speaker has a short name, and only the listener follows the verb. "A sign on the wall says" has too long a one.
    local _, spaces = lead:sub(1, before):gsub(" ", "")
    local isVerb = word:find("s$") or lead:sub(1, before) == "You "
    if channel and isVerb and spaces <= 4 and (rest == "" or rest:find("^ %a+ ?%a* ?%a*$")) then
      return rest:find("group$") and channelOf("group") or channel, lead:sub(1, before - 1)
    end
  end
end

local reader = onLine({ regex = "['\":\\]>)]" }, function(text, line)
  if line.prompt then return end
  -- A message may start on the prompt's own line.
  local _, promptEnd = text:sub(1, 200):find("^[^>'\"]-%d[^>'\"]*> ?")
  local message = text:sub((promptEnd or 0) + 1)
  local channel, speaker = read(message:sub(1, 200))
  if channel then echo(promptEnd and message or line.ansi, { chat = channel, from = speaker }) end
end)

-- A game that reports its own channels would have each message twice.
onGMCP("Comm.Channel", function(message)
  if type(message) == "table" and (message.text or message.msg) then reader:cancel() end
end)
