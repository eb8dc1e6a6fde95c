import type { SeedContext } from './context';
import { getPastTime, insertRow } from './sql';

/** Derives the notifications that the server would have stored for the other modules' rows. */
export async function seedNotifications({ database, students }: SeedContext): Promise<void> {
	// Sora shows the empty states.
	const recipients = Object.values(students).filter((student) => student !== students.sora);
	await database.query(
		`insert into notifications (user_id, kind, subject_id, visible_at, is_read)
		select user_id, kind::notification_kind, subject_id, visible_at,
			coalesce(is_read, visible_at < now() - interval '1 hour')
		from (
			select owner_id, 'answer', answers.id, visible_at, is_read
			from answers join asks on asks.id = ask_id
			union all
			select user_id, 'ask', ask_id, created_at, null from ask_recipients
			union all
			select posts.author_id, 'comment', comments.id, comments.created_at, null
			from comments join posts on posts.id = post_id and posts.author_id <> comments.author_id
			union all
			select target_id, 'interest', id, visible_at, null from interests
			union all
			select addressee_id, 'friend_request', requester_id, created_at, null
			from friend_requests where state = 'pending'
		) as events (user_id, kind, subject_id, visible_at, is_read)
		where user_id = any($1)`,
		[recipients.map(({ id }) => id)],
	);

	for (const row of [
		{
			kind: 'friend_accepted',
			subject_id: students.woojin.id,
			visible_at: getPastTime({ hours: 5 }),
		},
		{ kind: 'report_removed', visible_at: getPastTime({ hours: 27 }) },
		{ kind: 'verification_approved', visible_at: getPastTime({ days: 20 }) },
	]) {
		await insertRow(database, 'notifications', {
			...row,
			user_id: students.yuna.id,
			is_read: true,
		});
	}
	// The seeded notifications are not new, so they send no socket events.
	await database.query('delete from notification_queue');
}
