-- name: Timestamps
-- version: 1.1
-- description: Puts the time in front of each line from the game.

-- A prefix is for the screen alone, so other plugins still see the line as the game sent it.
onLine(function(text, line)
  if line.prompt or not text:find("%S") then return end

  local now = getVar("$date")
  local stamp = ("\27[38;5;245m%02d:%02d:%02d\27[0m "):format(now.hour, now.min, now.sec)
  return { prefix = stamp }
end)
