-- name: Timestamps
-- version: 1.0
-- description: Puts the time in front of each line from the game.

-- Later plugins see the changed line, so keep this one last in the list.
onLine(function(text, line)
  if line.prompt or not text:find("%S") then return end

  local now = getVar("$date")
  local stamp = ("\27[38;5;245m%02d:%02d:%02d\27[0m "):format(now.hour, now.min, now.sec)
  return { replace = stamp .. line.ansi }
end)
