import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showError } from '../contexts/snackbarStore';
import type { Services } from '../services/startServices';
import { useServices } from './useServices';

interface ServiceMutationOptions<TResult, TInput> {
  onSuccess?: (result: TResult, input: TInput) => void;
  /** The default shows the error in the snackbar. */
  onError?: (error: Error) => void;
}

export function useServiceMutation<TInput = void, TResult = unknown>(
  write: (services: Services, input: TInput) => Promise<TResult>,
  { onSuccess, onError = showError }: ServiceMutationOptions<TResult, TInput> = {},
): UseMutationResult<TResult, Error, TInput> {
  const services = useServices();
  return useMutation({ mutationFn: (input: TInput) => write(services, input), onSuccess, onError });
}
