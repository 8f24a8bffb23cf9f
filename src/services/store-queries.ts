import {
  QueryClient,
  type QueryKey,
  type UseQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  useSuspenseQuery,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { Page, PageCursor } from "@/lib/db/pagination";

import type { AnalyticsEventName } from "./analytics";
import { useStore } from "./services-context";
import type { Store } from "./store";

/** Data goes stale only through a mutation, and no query or mutation needs the network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: Infinity, networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** For a screen's data. While the screen is not focused, the refetch after a write is deferred. */
export function useStoreQuery<Data>(
  queryKey: QueryKey,
  read: (store: Store) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">,
) {
  const store = useStore();
  return useQuery({ queryKey, queryFn: () => read(store), subscribed: useIsFocused(), ...options });
}

/** For the few values that the whole app needs. It suspends until the first read completes. */
export function useStoreValue<Data>(
  queryKey: QueryKey,
  read: (store: Store) => Promise<Data>,
): Data {
  const store = useStore();
  return useSuspenseQuery({ queryKey, queryFn: () => read(store), gcTime: Infinity }).data;
}

/** For a list that reads one page at a time. `rows` is undefined until the first page loads. */
export function useStorePages<Row>(
  queryKey: QueryKey,
  readPage: (store: Store, cursor: PageCursor) => Promise<Page<Row>>,
) {
  const store = useStore();
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(store, pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
  return {
    rows: data?.pages.flatMap((page) => page.rows),
    error,
    refetch,
    loadNextPage() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}

type MutationOutcome<Result> = { isSuccess: true; result: Result } | { isSuccess: false };

/**
 * Runs a repository write, then refreshes every query: most screens show totals or counts from
 * several tables, and only focused screens refetch. `run` never rejects; a failure sets `error`.
 */
export function useStoreMutation<Input = void, Result = void>(
  write: (store: Store, input: Input) => Promise<Result>,
  eventName?: AnalyticsEventName,
) {
  const store = useStore();
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => write(store, input),
    async onSuccess() {
      await queryClient.invalidateQueries();
      if (eventName) void store.analytics.track(eventName, 1);
    },
  });

  function run(input: Input): Promise<MutationOutcome<Result>> {
    return mutateAsync(input).then(
      (result) => ({ isSuccess: true, result }),
      () => ({ isSuccess: false }),
    );
  }

  return { run, isPending, error, reset };
}
