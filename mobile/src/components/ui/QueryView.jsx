import { ErrorState } from "./ErrorState";
import { CardsSkeleton } from "./Skeleton";

/** Renders `children(data)` once `query` has data, cached or fresh; until then a skeleton or the failure. */
export function QueryView({
  query,
  skeleton = <CardsSkeleton count={2} className="p-4" />,
  children,
}) {
  // A cached copy must not outlive the record, or the user's access to it.
  const isGone = query.error?.status === 404;
  if (query.data !== undefined && !isGone) return children(query.data);
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
