import type { components } from './schema.generated';

/** The server's request and response bodies by name, such as `Schemas['Me']`. */
export type Schemas = components['schemas'];
