// A backup can hold the books for seconds. Past this, a screen opens first and its figures follow.
const LONGEST_WAIT_MS = 120;

export const briefly = (reading) =>
  Promise.race([reading, new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS))]);

let moves = 0;

/** The user has gone somewhere else, so a move that is still waiting must not follow. */
export const dropWaitingMove = () => void (moves += 1);

/** Makes a `move` once its screen's `reading` is over, so that the screen is drawn once, and never blank. */
export async function moveWhenRead(reading, move) {
  const mine = (moves += 1);
  await briefly(reading);
  if (mine === moves) move();
}
