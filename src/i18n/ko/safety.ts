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
};
