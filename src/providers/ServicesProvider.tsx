import { createContext, type ReactElement, type ReactNode } from 'react';
import type { AppConfig } from '../config';
import type { Services } from '../services';
import { useRequiredContext } from '../utils/useRequiredContext';

const ServicesContext = createContext<Services | null>(null);
const ConfigContext = createContext<AppConfig | null>(null);

interface ServicesProviderProps {
	services: Services;
	config: AppConfig;
	children: ReactNode;
}

export function ServicesProvider({
	services,
	config,
	children,
}: ServicesProviderProps): ReactElement {
	return (
		<ServicesContext value={services}>
			<ConfigContext value={config}>{children}</ConfigContext>
		</ServicesContext>
	);
}

export function useServices(): Services {
	return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useConfig(): AppConfig {
	return useRequiredContext(ConfigContext, 'ServicesProvider');
}
