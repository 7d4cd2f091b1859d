// How the books' reads are keyed, run and kept fresh in react-query.

/** `name` is "subject.read". */
export function queryOf({ edition, books }, name, input = {}) {
  const [subject, method] = name.split('.');
  return {
    queryKey: [edition, name, input],
    queryFn: ({ pageParam }) => books[subject][method]({ ...input, offset: pageParam }),
  };
}

export const PAGED = { initialPageParam: 0, getNextPageParam: ({ next }) => next };

/** Shown screens read again. What no screen holds is dropped, so that none can open on old figures. */
export function outdateReads(client) {
  client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  client.invalidateQueries();
}

/** For a screen coming into view: reads what went out of date while it was hidden. */
export const catchUp = (client) =>
  client.refetchQueries(
    { predicate: (query) => query.state.isInvalidated && query.isActive() },
    { cancelRefetch: false },
  );
