import type { SeedContext } from './context';

export async function seedNotifications(_context: SeedContext): Promise<void> {}
