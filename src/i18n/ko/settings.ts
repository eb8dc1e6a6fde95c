export const settings = {
	moderator: '운영자',
	support: '도움말',
	communityRules: '함께 지킬 약속',
	account: '계정',
	email: '이메일',
	offline: '인터넷에 연결해야 진행할 수 있어요.',
	whatHappens: '이렇게 진행돼요',
	preferences: {
		title: '앱',
		language: '언어',
		appearance: '테마',
		system: '자동',
		light: '라이트',
		dark: '다크',
	},
	privacy: {
		title: '개인정보 보호',
		footnote: '내 프로필에서 이메일, 성별, 학년, 반은 다른 학생에게 보이지 않아요.',
		suggestToClassmates: {
			title: '같은 반 친구에게 나를 추천',
			description: '‘같은 반’ 표시와 함께 보여요.',
		},
		acceptsInterest: {
			title: '관심 받기',
			description: '우리 학교 학생이 익명으로 보내요.',
		},
	},
	editProfile: {
		title: '프로필 수정',
		saved: '프로필을 저장했어요.',
		votesNotice: '닉네임을 바꿔도 이미 보낸 표의 힌트에는 예전 닉네임이 나와요.',
		suspended: '이용 정지 중에는 사진 삭제만 할 수 있어요.',
	},
	export: {
		title: '내 데이터 내보내기',
		dialogTitle: '내 데이터를 내보낼까요?',
		message:
			'누구에게 투표했는지, 익명으로 무엇을 썼는지 담겨 있으니 나만 보관하세요. 사진 링크는 일주일 정도 열려요.',
		confirm: '파일 받기',
	},
	signOut: {
		title: '로그아웃할까요?',
		message: '다시 로그인하면 모두 그대로 남아 있어요.',
		unsent_other: '아직 보내지 못한 메시지가 {{count}}개 있어요. 로그아웃하면 사라져요.',
	},
	changeSchool: {
		title: '학교·반 변경',
		verification: {
			title: '다시 인증해야 해요',
			message: '위치나 학생증으로 인증할 때까지 앱을 쓸 수 없고, 프로필도 숨겨져요.',
		},
		friends: {
			title: '친구 목록이 초기화돼요',
			message: '학교를 옮기면 지금의 친구, 채팅, 게시판은 더 이상 볼 수 없어요.',
		},
		kept: {
			title: '코인과 받은 표는 그대로예요',
			message: '프라임도 유지돼요. 닉네임은 새 학교에 같은 닉네임이 없으면 계속 써요.',
		},
		footnote: '학년이나 반만 바뀌었나요? 같은 학교를 다시 고르면 친구와 채팅이 그대로 남아요.',
		suspended: '이용 정지가 끝나면 학교를 바꿀 수 있어요.',
		rateLimited: '학교와 반은 30일에 두 번까지 바꿀 수 있어요. 나중에 다시 시도해 주세요.',
		dialog: {
			title: '지금 다시 인증할까요?',
			message: '인증을 마칠 때까지 앱을 쓸 수 없어요. 학교에 있거나 학생증이 있을 때 시작하세요.',
			confirm: '인증 시작하기',
		},
	},
	deleteAccount: {
		title: '계정 삭제',
		prime: '계정을 삭제해도 프라임은 해지되지 않아요. 휴대폰의 구독 설정에서 먼저 해지해 주세요.',
		closure: {
			title: '계정이 바로 닫혀요',
			withProfile: '모든 기기에서 로그아웃되고, 내 닉네임이 붙은 내용은 모두 숨겨져요.',
			withoutProfile: '모든 기기에서 로그아웃되고, 다시 로그인할 수 없어요.',
		},
		erasure: {
			title: '{{days}}일 뒤에 데이터가 지워져요',
			withProfile: '이메일, 사진, 채팅, 질문, 게시글, 코인이 모두 지워져요.',
			withoutProfile: '이메일과 패스키가 모두 지워져요.',
		},
		votes: {
			title: '보낸 표와 관심은 남아요',
			message: '성별과 학년만 남아요. 다른 힌트가 사라진 걸 친구가 눈치챌 수 있어요.',
		},
		submit: '내 계정 삭제하기',
		dialog: {
			title: '계정을 삭제할까요?',
			message: '데이터가 지워지기 전이라도 되돌릴 수 없어요.',
			confirm: '영구 삭제',
			cancel: '계정 유지하기',
		},
		requested: '계정을 닫았어요. 데이터는 {{days}}일 뒤에 지워져요.',
	},
	anonymousText: {
		title: '익명으로 쓴 글',
		message: '내가 쓴 답변과 익명 게시글, 익명 댓글은 어떻게 할까요?',
		keep: {
			title: '남겨 두기',
			message: '누구와도 연결되지 않은 채 사진과 함께 그대로 남아요.',
		},
		erase: {
			title: '함께 지우기',
			message: '글이 사라진 걸 보고 내가 썼다고 짐작하는 친구가 있을 수 있어요.',
		},
	},
};
