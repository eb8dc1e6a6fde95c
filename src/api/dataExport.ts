import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { readData } from './client';
import type { Schemas } from './types';

/** A mutation, so that the export is fetched only on request and never enters the query cache. */
export function useExportData(): UseMutationResult<Schemas['DataExport'], Error, void> {
	const api = useApi();
	return useMutation({ mutationFn: () => readData(api.GET('/me/export')), gcTime: 0 });
}
