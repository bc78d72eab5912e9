import type {QueryStatus} from '@tanstack/react-query';
import type {PropsWithChildren} from 'react';

import {ErrorState} from '../ErrorState/ErrorState';
import {ListSkeleton} from '../Skeleton/ListSkeleton';

interface ListFallbackProps extends PropsWithChildren {
  status: QueryStatus;
  onRetry(): void;
}

/** The content of a list with no rows. `children` is the empty state of a successful query. */
export function ListFallback({status, onRetry, children}: ListFallbackProps) {
  switch (status) {
    case 'pending':
      return <ListSkeleton />;
    case 'error':
      return <ErrorState onRetry={onRetry} />;
    case 'success':
      return children;
  }
}
