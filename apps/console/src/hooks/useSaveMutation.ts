import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui";

export interface SaveOptions<Values, Result> {
  save: (values: Values) => Promise<Result>;
  successMessage?: string;
  onSaved?: (result: Result) => void;
}

/**
 * A write to the server. One office change can affect most lists, and a refusal usually means that
 * the screen is stale, so either outcome invalidates every query; only the mounted ones refetch.
 */
export function useSaveMutation<Values = void, Result = unknown>({
  save,
  successMessage,
  onSaved,
}: SaveOptions<Values, Result>): UseMutationResult<Result, Error, Values> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (values: Values) => save(values),
    onSuccess: async (result) => {
      await queryClient.invalidateQueries();
      if (successMessage) showToast(successMessage);
      onSaved?.(result);
    },
    onError: () => void queryClient.invalidateQueries(),
  });
}
