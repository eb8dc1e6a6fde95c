/** Names a thread by its own ID or by the other member's. */
export type ThreadTarget = { threadId: string } | { friendId: string };

export const chatKeys = {
	all: ['chat'],
	threadList: ['chat', 'threadList'],
	threads: ['chat', 'thread'],
	thread: (target: ThreadTarget) => ['chat', 'thread', target],
	histories: ['chat', 'history'],
	history: (threadId: string) => ['chat', 'history', threadId],
} as const;
