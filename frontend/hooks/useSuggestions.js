import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from './queryKeys.js';
import { useDevice, useServices } from './useServices.js';

/**
 * Returns the AI suggestions of an open video, and requests them once it has a title. `isPaused`
 * holds the request, so that a half-typed title is not sent.
 */
export function useSuggestions(videoId, { isPaused }) {
  const { suggestions } = useServices();
  const { triggerHaptic } = useDevice();
  const { data } = useQuery({
    queryKey: queryKeys.suggestions(videoId),
    queryFn: () => suggestions.getSuggestions(videoId),
  });
  const { mutate: requestSuggestions, isPending: isRequesting } = useMutation({
    mutationFn: (options) => suggestions.requestSuggestions(videoId, options),
  });
  const { mutate: acceptSuggestion } = useMutation({
    mutationFn: suggestions.acceptSuggestion,
    onSuccess: triggerHaptic,
  });
  const { mutate: rejectSuggestion } = useMutation({ mutationFn: suggestions.rejectSuggestion });

  const needsRequest = data?.status === 'pending' && !isPaused;
  useEffect(() => {
    if (needsRequest) requestSuggestions();
  }, [needsRequest, requestSuggestions]);

  return {
    status: isRequesting || !data ? 'pending' : data.status,
    suggestions: data?.suggestions ?? [],
    acceptSuggestion,
    rejectSuggestion,
    retryRequest: () => requestSuggestions({ isManualRetry: true }),
  };
}
