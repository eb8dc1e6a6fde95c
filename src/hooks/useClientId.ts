import { useCallback, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

interface DraftClientId {
	/** Identical for every submission of one draft, so the server can deduplicate a retry. */
	clientId: string;
	/** Starts the next draft, for a form that stays open after a successful submission. */
	renewClientId: () => void;
}

export function useClientId(): DraftClientId {
	const { uuid } = useServices();
	const [clientId, setClientId] = useState(() => uuid.createUuid());
	const renewClientId = useCallback(() => setClientId(uuid.createUuid()), [uuid]);
	return { clientId, renewClientId };
}
