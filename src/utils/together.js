/**
 * A list or an object of reads, with each one's answer in its place. Asked together, they wait for
 * SQLite's thread once. A failure waits for the others, so that none runs on after its turn.
 */
export async function together(reads) {
  const outcomes = await Promise.allSettled(Object.values(reads));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  const answers = outcomes.map(({ value }) => value);
  if (Array.isArray(reads)) return answers;
  return Object.fromEntries(Object.keys(reads).map((name, index) => [name, answers[index]]));
}
