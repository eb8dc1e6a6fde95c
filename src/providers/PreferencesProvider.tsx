import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type Preferences, savePreferences } from '../storage/preferences';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useServices } from './ServicesProvider';

interface PreferencesContextValue extends Preferences {
	/** Applies `changes` at once, and rejects if they cannot be stored. */
	updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

interface PreferencesProviderProps {
	initialPreferences: Preferences;
	children: ReactNode;
}

export function PreferencesProvider({
	initialPreferences,
	children,
}: PreferencesProviderProps): ReactElement {
	const { database } = useServices();
	const [preferences, setPreferences] = useState(initialPreferences);
	const value = useMemo<PreferencesContextValue>(
		() => ({
			...preferences,
			updatePreferences(changes) {
				setPreferences((current) => ({ ...current, ...changes }));
				return savePreferences(database, changes);
			},
		}),
		[database, preferences],
	);

	return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesContextValue {
	return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
