import { buildAnswer, buildFriendAsk, buildOwnAsk } from './factories/asks';
import { buildComment, buildPost, createBoardApi } from './factories/board';
import { buildMessage, buildThread } from './factories/chat';
import { buildSchoolmate } from './factories/friends';
import { buildReceivedVote } from './factories/inbox';
import { buildReportCase } from './factories/moderation';
import { buildNotification } from './factories/notifications';
import { buildPage } from './factories/pagination';
import { buildPasskey } from './factories/passkeys';
import { buildUploadedPhoto } from './factories/photos';
import { buildCoinTransaction, buildInterest } from './factories/prime';
import { buildPoll } from './factories/votes';

export const OWN_ASK_ID = 'own-ask';

/** An API with one item for every list. Any ID finds an item; only `OWN_ASK_ID` is the viewer's. */
export function createPopulatedApi() {
	const message = buildMessage();
	const thread = buildThread({ id: message.threadId, lastMessage: message });
	const requester = buildSchoolmate({ relationship: 'request_received' });
	const senderMute = { id: 'mute-1', askText: 'What am I best at?', createdAt: message.createdAt };

	return createBoardApi(buildPost({ photos: [buildUploadedPhoto()] }), [buildComment()])
		.setReply('GET /votes/next', buildPoll())
		.setReply('GET /votes/{id}', buildReceivedVote())
		.setReply('GET /inbox', buildPage([buildReceivedVote()]))
		.setReply('GET /inbox/summary', { voteCount: 1, topQuestion: null })
		.setReply('GET /asks/feed', buildPage([buildFriendAsk()]))
		.setReply('GET /me/asks', buildPage([buildOwnAsk()]))
		.setReply('GET /asks/{id}', ({ params }) =>
			params.id === OWN_ASK_ID
				? { viewer: 'owner', ask: buildOwnAsk() }
				: { viewer: 'recipient', ask: buildFriendAsk(), anonymityLevel: 'blends_in' },
		)
		.setReply('GET /asks/{id}/answers', buildPage([buildAnswer()]))
		.setReply('GET /threads', buildPage([thread]))
		.setReply('GET /threads/{id}', thread)
		.setReply('GET /threads/{id}/messages', { items: [message], hasMore: false })
		.setReply('GET /friends', buildPage([buildSchoolmate()]))
		.setReply('GET /friend-requests/received', buildPage([requester]))
		.setReply('GET /friend-requests/sent', buildPage([]))
		.setReply('GET /invites/{code}', requester)
		.setReply('GET /interests', buildPage([buildInterest()]))
		.setReply('GET /notifications', buildPage([buildNotification()]))
		.setReply('GET /coins/history', buildPage([buildCoinTransaction()]))
		.setReply('GET /passkeys', { items: [buildPasskey()] })
		.setReply('GET /blocks', buildPage([buildSchoolmate()]))
		.setReply('GET /mutes/words', { items: [{ id: 'word-1', word: 'height' }] })
		.setReply('GET /mutes/senders', buildPage([senderMute]))
		.setReply('GET /deletion-requests/preview', { hasAnonymousText: true, erasureDelayDays: 7 })
		.setReply('GET /moderation/counts', { caseCount: 1, verificationCount: 0 })
		.setReply('GET /moderation/cases', buildPage([buildReportCase()]));
}
