import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { buildPage } from '../../test/factories/pagination';
import { FakeApi } from '../../test/fakeApi';
import { renderInApp } from '../../test/renderApp';
import { askKeys } from './asks';
import { boardKeys } from './boardCache';
import { chatKeys } from './chatKeys';
import { notificationKeys } from './notifications';
import { useCreateReport } from './reports';

const item = { id: 'item-1', text: 'Reported text' };
const list = { pages: [buildPage([item])], pageParams: [undefined] };
const notificationPage = buildPage([{ itemId: item.id, itemText: item.text }]);

test.each([
	['post', [...boardKeys.postLists, {}], list],
	['post', boardKeys.post(item.id), item],
	['post', boardKeys.upcomingDates, [item]],
	['comment', boardKeys.comments('post-1'), list],
	['ask', askKeys.feed, list],
	['ask', askKeys.detail(item.id), { ask: item }],
	['ask', notificationKeys.list, { ...list, pages: [notificationPage] }],
	['answer', askKeys.answerList('ask-1'), list],
	['message', chatKeys.history('thread-1'), { messages: [item] }],
])('a reported %s is removed from the query %j', async (targetType, queryKey, data) => {
	let queryClient, createReport;
	function HookProbe() {
		queryClient = useQueryClient();
		createReport = useCreateReport();
		return null;
	}
	await renderInApp(<HookProbe />, {
		api: new FakeApi().setReply('POST /reports', { isTakedown: false }),
	});
	queryClient.setQueryData(queryKey, data);

	await act(() => createReport.mutateAsync({ targetType, targetId: item.id, reason: 'spam' }));

	expect(JSON.stringify(queryClient.getQueryState(queryKey))).not.toContain(item.text);
});
