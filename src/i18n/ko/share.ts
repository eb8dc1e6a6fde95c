export const share = {
	ask: {
		title: '내 질문 공유',
		caption: '{{nickname}} 님이 궁금해해요',
		invitation: 'Hallnote에서 답해 줘 👀',
		message: '내 질문에 익명으로 답해 줘: {{url}}',
	},
	vote: {
		title: '칭찬 자랑하기',
		caption: '친구가 {{nickname}} 님을 뽑았어요',
		invitation: '덕분에 오늘 기분 최고 💛',
	},
	colors: {
		label: '카드 색상',
		rose: '분홍',
		violet: '보라',
		blue: '파랑',
		teal: '청록',
		orange: '주황',
	},
	shareImage: '이미지 공유하기',
	shareError: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
	copyLink: '링크 복사',
	linkCopied: '링크를 복사했어요. 질문을 받은 친구만 열 수 있어요.',
};
