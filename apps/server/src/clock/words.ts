const HOUR_MS = 3_600_000;

export const dateOf = (time: number) =>
  `${new Date(time).toISOString().slice(0, -8).replace("T", " ")} UTC`;

/** For the log and for `status`. */
export const describeHold = (wall: number, trusted: number, endsAt: number) =>
  `The purge is held: the clock reads ${dateOf(wall)}, where ${dateOf(trusted)} was expected. ` +
  `Set the clock, or run "alcove-server confirm-clock" if it is right. ` +
  `Otherwise it is believed after ${Math.ceil((endsAt - trusted) / HOUR_MS)} h of running.`;
