import type { SeedContext } from './context';
import { roster } from './roster';
import { getPastTime, insertRow } from './sql';

const interests = [
	{ sender: 'dohyun', target: 'yuna', age: { hours: 3 } },
	{ sender: 'minjae', target: 'yuna', age: { days: 2 } },
	{ sender: 'ian', target: 'yuna', age: { days: 9 } },
	{ sender: 'jun', target: 'minseo', age: { days: 1 } },
] as const;

export async function seedPrime({ database, students }: SeedContext): Promise<void> {
	for (const { sender, target, age } of interests) {
		await insertRow(database, 'interests', {
			sender_id: students[sender].id,
			target_id: students[target].id,
			sender_grade: roster[sender].grade,
			visible_at: getPastTime(age),
		});
	}
}
