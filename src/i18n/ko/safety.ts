export const safety = {
	blocked: {
		title: '차단한 사람',
		unblockLabel: '{{nickname}} 님 차단 해제',
		emptyTitle: '차단한 사람이 없어요',
		emptyMessage: '불편한 사람이 있다면 친구 화면에서 이름을 누르고 차단을 선택하세요.',
		anonymousTitle: '익명 글은 계속 보여요',
		anonymousMessage:
			'차단한 뒤에 글이 사라지면 누가 썼는지 드러나기 때문이에요. 불쾌한 글은 신고해 주세요.',
	},
	muted: {
		title: '숨긴 단어와 작성자',
		words: {
			title: '단어',
			label: '숨길 단어나 문구',
			add: '추가',
			lengthError: '{{min}}~{{max}}자로 써 주세요.',
			unmute: '{{word}} 숨김 해제',
			footnote:
				'이 단어가 들어간 답변은 단어를 지울 때까지 보이지 않아요. 이 목록은 나만 볼 수 있어요.',
			emptyTitle: '숨긴 단어가 없어요',
			emptyMessage: '보고 싶지 않은 말을 추가하면, 그 말이 들어간 답변을 숨겨 드려요.',
		},
		senders: {
			title: '작성자',
			entry: '“{{question}}”에 답한 사람',
			mutedAt: '{{time}}에 숨김',
			unmute: '해제',
			unmuteLabel: '“{{question}}”에 답한 사람 숨김 해제',
			dialogTitle: '숨김을 해제할까요?',
			dialogMessage:
				'같은 사람의 다른 답변을 숨기지 않았다면 새 답변이 다시 와요. 지난 답변은 돌아오지 않아요.',
			unmuted: '숨김을 해제했어요',
			noticeTitle: '숨긴 답변마다 하나씩 보여요',
			noticeMessage:
				'같은 사람이 여러 번 있을 수도 있어요. 익명을 지키기 위해 따로 알려 드리지 않아요.',
			emptyTitle: '숨긴 작성자가 없어요',
			emptyMessage: '불편한 답변이 있다면 메뉴에서 ‘이 작성자 숨기기’를 눌러 보세요.',
		},
	},
};
