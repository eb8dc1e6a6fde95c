import type { Schemas } from '../api/types';

export type ClientEvent = Schemas['ClientEvent'];
export type ServerEvent = Schemas['ServerEvent'];
export type ServerEventName = ServerEvent['event'];

/** The `data` of an event, or undefined for an event without one. */
export type EventPayload<Name extends ServerEventName> =
	Extract<ServerEvent, { event: Name }> extends { data: infer Payload } ? Payload : undefined;
