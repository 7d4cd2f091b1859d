import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

/** What `list()` finds, asked for anew by each screen, and whenever `cause` changes. */
export const useCopies = (list, cause) =>
  useQuery({
    queryKey: ['copies', useId(), cause],
    queryFn: list,
    placeholderData: (earlier) => earlier,
  });
