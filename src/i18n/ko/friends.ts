export const friends = {
	title: '친구',
	mutualFriends_other: '함께 아는 친구 {{count}}명',
	inYourClass: '같은 반',
	sections: {
		friends: '내 친구',
		requests: '요청',
		discover: '친구 찾기',
	},
	search: {
		label: '우리 학교에서 닉네임 검색',
		emptyTitle: '그런 닉네임은 없어요',
		emptyMessage: '닉네임을 다시 확인하거나, 아직 가입하지 않은 친구라면 초대해 보세요.',
	},
	list: {
		emptyTitle: '첫 친구를 추가해 보세요',
		emptyMessage: '투표도, 질문도, 채팅도 우리 학교 친구와 함께 시작해요.',
		emptyAction: '친구 찾아보기',
	},
	requests: {
		received: '받은 요청',
		sent: '보낸 요청',
		showMore: '더 보기',
		sentLoadError: '보낸 요청을 불러오지 못했어요.',
		emptyTitle: '새 요청이 없어요',
		emptyMessage: '친구 요청이 오면 여기에서 볼 수 있어요.',
	},
	suggestions: {
		title: '알 수도 있는 친구',
		emptyTitle: '아직 추천할 친구가 없어요',
		emptyMessage: '같은 반 친구나 친구의 친구가 가입하면 여기에 보여 드릴게요.',
	},
	buttons: {
		add: '추가',
		sent: '보냄',
		accept: '수락',
		decline: '거절',
	},
	labels: {
		add: '{{nickname}} 님 추가',
		sent: '{{nickname}} 님에게 보냄. 요청 취소',
		accept: '{{nickname}} 님 요청 수락',
		decline: '{{nickname}} 님 요청 거절',
		message: '{{nickname}} 님에게 메시지 보내기',
		moreOptions: '{{nickname}} 님 메뉴',
	},
	actions: {
		send: '친구 요청 보내기',
		cancel: '요청 취소',
		accept: '요청 수락',
		decline: '요청 거절',
		remove: '친구 삭제',
		message: '메시지 보내기',
		block: '차단',
		unblock: '차단 해제',
	},
	dialogs: {
		cancel: {
			title: '{{nickname}} 님에게 보낸 요청을 취소할까요?',
			message: '상대방의 받은 요청에서도 사라져요.',
			dismiss: '그대로 두기',
		},
		decline: {
			title: '{{nickname}} 님의 요청을 거절할까요?',
			message:
				'상대방에게는 알리지 않고, 이 친구의 요청은 다시 오지 않아요. 내가 먼저 추가할 수는 있어요.',
			dismiss: '나중에 정하기',
		},
		remove: {
			title: '{{nickname}} 님을 친구에서 삭제할까요?',
			message:
				'서로의 투표와 질문에서 빠지고, 채팅은 읽기만 할 수 있어요. 상대방에게 알림은 가지 않아요.',
			dismiss: '친구로 두기',
		},
		block: {
			title: '{{nickname}} 님을 차단할까요?',
			message:
				'검색, 투표, 질문, 채팅, 닉네임으로 쓴 글에서 서로 보이지 않아요. 상대방에게 알림은 가지 않아요.\n\n친구 관계와 주고받은 표는 삭제되고, 차단을 풀어도 돌아오지 않아요.',
		},
		unblock: {
			title: '{{nickname}} 님의 차단을 해제할까요?',
			message:
				'상대방이 다시 나를 검색하고 내가 닉네임으로 쓴 글을 볼 수 있어요. 친구 관계와 표는 돌아오지 않아요.',
		},
	},
	toasts: {
		send: '{{nickname}} 님에게 요청을 보냈어요',
		cancel: '요청을 취소했어요',
		accept: '{{nickname}} 님과 친구가 됐어요',
		decline: '요청을 거절했어요',
		remove: '{{nickname}} 님을 친구에서 삭제했어요',
		block: '{{nickname}} 님을 차단했어요',
		unblock: '{{nickname}} 님의 차단을 해제했어요',
	},
	inviteCard: {
		title: '친구를 초대해요',
		message: '우리 학교 학생만 열 수 있어요.',
		action: '초대 링크 공유',
		sharedText: 'Hallnote에서 나랑 친구 하자! {{url}}',
	},
	invite: {
		title: '초대',
		unavailableTitle: '열 수 없는 초대예요',
		unavailableMessage:
			'초대는 같은 학교 학생끼리만 열 수 있어요. 같은 학교라면 링크가 잘리지 않았는지 확인해 주세요.',
		status: {
			none: '우리 학교 학생이 친구로 초대했어요.',
			request_sent: '요청을 보냈어요. 수락하면 친구가 돼요.',
			request_received: '이미 나에게 친구 요청을 보냈어요.',
			friend: '서로 친구예요.',
			self: '내 초대 링크예요. 친구에게 보내 보세요!',
		},
		benefits: {
			title: '친구끼리는',
			vote: '칭찬 투표에서 서로를 뽑아요',
			ask: '서로의 질문에 답해요',
			chat: '1:1로 채팅해요',
		},
	},
};
