import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { ApiClient } from './client';
import type { TokenManager } from './TokenManager';
import type { UploadClient } from './uploads';

export interface ApiClients extends UploadClient {
	api: ApiClient;
	tokenManager: TokenManager;
}

export const ApiContext = createContext<ApiClients | null>(null);

export function useApiClients(): ApiClients {
	return useRequiredContext(ApiContext, 'DataProvider');
}

export function useApi(): ApiClient {
	return useApiClients().api;
}
