export const auth = {
	offline: '로그인하려면 인터넷에 연결해 주세요.',
	welcome: {
		title: '친구들이 좋아하는\n내 모습은 뭘까?',
		message: '칭찬 투표, 솔직한 답변, 그리고 채팅.\n우리 학교 학생끼리만 해요.',
		continueWithEmail: '이메일로 계속하기',
		notes: {
			fun: { title: '우리 반 분위기 메이커', hint: '친구가 나를 골랐어요' },
			music: { title: '선곡 센스 최고', hint: '2학년 누군가' },
			loyal: { title: '언제나 든든한 내 편', hint: '누구일까요?' },
		},
	},
	email: {
		title: '이메일을 알려 주세요',
		message: '비밀번호 없이 인증 코드로 가입하고 로그인해요.',
		label: '이메일 주소',
		placeholder: 'you@example.com',
		hint: '다른 학생에게는 보이지 않아요.',
		required: '이메일 주소를 입력해 주세요.',
		sendCode: '인증 코드 받기',
	},
	code: {
		title: '메일함을 확인해 주세요',
		message: '아래 주소로 보낸 6자리 코드를 입력해 주세요.\n{{email}}',
		label: '6자리 인증 코드',
		hint: '코드는 10분 동안 쓸 수 있어요.\n메일이 안 보이면 스팸함을 확인해 주세요.',
		resend: '새 코드 받기',
		resendIn: '{{countdown}} 뒤에 새 코드를 받을 수 있어요',
		resent: '새 코드를 보냈어요.',
	},
};
