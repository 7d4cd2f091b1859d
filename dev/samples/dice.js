/** Repeatable chance, from the Park–Miller generator. */
export function createDice(seed) {
  let state = seed * 7919;
  const roll = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  const between = (least, most) => least + Math.floor(roll() * (most - least + 1));
  return {
    between,
    chance: (odds) => roll() < odds,
    pick: (choices) => choices[between(0, choices.length - 1)],
    /** Calls `make` a whole number of times, `average` on average. */
    times: (average, make) => Array.from({ length: Math.floor(average + roll()) }, make),
  };
}
