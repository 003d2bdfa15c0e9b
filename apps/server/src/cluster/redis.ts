import { LIMITS } from "@alcove/protocol";
import { RedisClient } from "bun";
import { memoryCounters } from "../limits/counters";
import type { Counters } from "../limits/counters";
import type { Relay } from "../log/relay";
import type { VoiceSeats } from "../voice/seats";

const CHANNEL = "alcove";
const SEAT_TTL_MS = 15_000;

const COUNT = `
  local total = redis.call('INCRBY', KEYS[1], ARGV[1])
  if redis.call('PTTL', KEYS[1]) < 0 then redis.call('PEXPIRE', KEYS[1], ARGV[2]) end
  return {total, redis.call('PTTL', KEYS[1])}`;

// A seat is "callId holder deadline". One whose process has died is not renewed.
const SEATS = `
  local action, member, call, holder = ARGV[1], ARGV[2], ARGV[3], ARGV[4]
  local now = redis.call('TIME')[1] * 1000
  local all, listed, heldCall, heldBy = redis.call('HGETALL', KEYS[1]), {}
  for i = 1, #all, 2 do
    local seatCall, seatHolder, deadline = string.match(all[i + 1], '(%S+) (%S+) (%S+)')
    if tonumber(deadline) < now then redis.call('HDEL', KEYS[1], all[i])
    else
      table.insert(listed, all[i] .. ' ' .. seatCall)
      if all[i] == member then heldCall, heldBy = seatCall, seatHolder end
    end
  end
  if action == 'list' then return listed end
  if action == 'free' then return heldBy == holder and redis.call('HDEL', KEYS[1], member) or 0 end
  if action == 'renew' and heldBy and heldBy ~= holder then return 0 end
  if action == 'resume' and heldCall and heldCall ~= call then return 0 end
  if not heldCall and #listed >= ${LIMITS.voiceSeats} then return 0 end
  redis.call('HSET', KEYS[1], member, string.format('%s %s %.0f', call, holder, now + ${SEAT_TTL_MS}))
  redis.call('PEXPIRE', KEYS[1], ${SEAT_TTL_MS})
  return 1`;

/** Valkey or Redis. It holds nothing that the log needs, so losing it loses no message. */
export async function openRedis(url: string) {
  const options = { enableOfflineQueue: false, maxRetries: 2 ** 31 };
  // One try first, so that a wrong address is an error and not a wait.
  const probe = new RedisClient(url, { autoReconnect: false });
  await probe.connect().finally(() => probe.close());
  const [redis, subscriber] = [
    new RedisClient(url, options),
    new RedisClient(url, options),
  ];
  await Promise.all([redis.connect(), subscriber.connect()]);
  const run = (
    script: string,
    key: string,
    ...values: (string | number)[]
  ): Promise<unknown> =>
    redis.send("EVAL", [script, "1", `alcove:${key}`, ...values.map(String)]);

  const ownCounters = memoryCounters();
  const counters: Counters = {
    add: (key, amount, windowMs) =>
      run(COUNT, key, amount, windowMs).then(
        (answer) => {
          const [total = 0, resetsInMs = 0] = answer as number[];
          return { total, resetsInMs };
        },
        // While it is away, each process counts by itself.
        () => ownCounters.add(key, amount, windowMs),
      ),
  };

  const held = new Map<string, string[]>();
  const seat = (roomId: string, ...values: string[]) =>
    run(SEATS, `voice ${roomId}`, ...values);
  const seats: VoiceSeats = {
    list: async (roomId) =>
      ((await seat(roomId, "list").catch(() => [])) as string[]).map((line) => {
        const [memberId = "", callId = ""] = line.split(" ");
        return { memberId, callId };
      }),
    async take(roomId, { memberId, callId, holder }, isResuming) {
      const isTaken =
        (await seat(
          roomId,
          isResuming ? "resume" : "take",
          memberId,
          callId,
          holder,
        )) === 1;
      if (isTaken) held.set(holder, [roomId, memberId, callId]);
      return isTaken;
    },
    async free(roomId, { memberId, callId, holder }) {
      held.delete(holder);
      await seat(roomId, "free", memberId, callId, holder);
    },
  };
  const renewing = setInterval(() => {
    for (const [holder, [roomId = "", ...caller]] of held)
      seat(roomId, "renew", ...caller, holder).then(
        (answer) => answer === 1 || held.delete(holder),
        () => undefined,
      );
  }, SEAT_TTL_MS / 3);

  // Text only: Bun's subscriber corrupts binary payloads.
  const self = crypto.randomUUID();
  const relay: Relay = {
    send: (notice) =>
      void redis
        .publish(CHANNEL, self + JSON.stringify(notice))
        .catch(() => undefined),
    async listen(hear) {
      await subscriber.subscribe(CHANNEL, (text) => {
        if (!text.startsWith(self))
          hear(
            JSON.parse(text.slice(self.length)) as Parameters<typeof hear>[0],
          );
      });
    },
  };

  function close(): void {
    clearInterval(renewing);
    subscriber.close();
    redis.close();
  }
  return { counters, seats, relay, close };
}
