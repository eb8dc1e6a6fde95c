import { createContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { EventPayload, ServerEventName } from './events';
import type { ConnectionStatus, RealtimeClient } from './RealtimeClient';

export const RealtimeContext = createContext<RealtimeClient | null>(null);

function useRealtimeClient(): RealtimeClient {
	return useRequiredContext(RealtimeContext, 'RealtimeProvider');
}

export function useRealtimeEvent<Name extends ServerEventName>(
	name: Name,
	handler: (payload: EventPayload<Name>) => void,
): void {
	const realtime = useRealtimeClient();
	const handleEvent = useEffectEvent(handler);
	useEffect(
		() => realtime.subscribeToEvent(name, (payload) => handleEvent(payload)),
		[name, realtime],
	);
}

export function useConnectionStatus(): ConnectionStatus {
	const realtime = useRealtimeClient();
	return useSyncExternalStore(realtime.subscribeToStatus, realtime.getStatus);
}
