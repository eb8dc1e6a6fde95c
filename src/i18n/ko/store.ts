export const store = {
	title: '스토어',
	offline: '연결되면 구매하거나 복원할 수 있어요.',
	buy: '프라임 구매 · 매주 {{price}}',
	suspended: '이용 정지 중에는 혜택 대부분을 쓸 수 없어요. 정지가 끝나면 구매할 수 있어요.',
	anonymityNote: '프라임에 가입해도 이름은 알 수 없어요.',
	currencies: { coin: '코인', prime: '프라임 코인' },
	amounts: {
		coin_other: '코인 {{count}}개',
		prime_other: '프라임 코인 {{count}}개',
	},
	prime: {
		title: 'Hallnote 프라임',
		terms: '매주 자동 결제돼요. 언제든 해지할 수 있어요.',
		renewsOn: '{{date}}에 {{price}} 결제 예정',
		activeUntil: '{{date}}까지 이용할 수 있어요',
	},
	tags: { active: '이용 중', pending: '확인 중', lapsed: '만료' },
	perks: {
		doubleCoins: { title: '코인 2배', description: '투표할 때마다 코인 10개' },
		weeklyGrant: { title: '매주 프라임 코인 30개', description: '가입하고 갱신할 때마다 받아요' },
		interest: { title: '관심 보내기', description: '이름은 숨기고 마음만 전해요' },
		askHints: { title: '질문 힌트 무료', description: '답한 친구의 학년을 확인해요' },
	},
	states: {
		active: {
			title: '프라임을 이용하고 있어요',
			message: '휴대폰의 구독 설정에서 언제든 해지할 수 있어요.',
		},
		pending: {
			title: '결제를 확인하고 있어요',
			message: '확인되는 대로 혜택이 시작돼요. 다른 화면으로 가도 괜찮아요.',
		},
		failed: {
			title: '결제하지 못했어요',
			message: '결제 수단을 확인하고 다시 시도해 주세요.',
		},
		refused: {
			title: '구매 내역을 확인하지 못했어요',
			message: '다시 구매하지는 마세요. 문제가 계속되면 알려 주세요: {{supportEmail}}',
		},
		unreachable: {
			title: '앱 스토어에 연결할 수 없어요',
			message: '인터넷 연결을 확인하고 다시 시도해 주세요.',
		},
		lapsed: {
			title: '{{date}}에 프라임이 끝났어요',
			message: '남은 프라임 코인은 그대로 있고, 다시 가입하면 쓸 수 있어요.',
		},
		unavailable: {
			title: '지금은 프라임을 살 수 없어요',
			message: '이 앱에서는 결제를 이용할 수 없어요. 코인은 투표로 계속 모을 수 있어요.',
		},
	},
	restore: {
		action: '구매 복원',
		found: '구매 내역을 찾았어요.',
		notFound: '복원할 구매 내역이 없어요.',
	},
	history: {
		link: '내역',
		title: '코인 내역',
		emptyTitle: '아직 코인이 없어요',
		emptyMessage: '투표할 때마다 코인을 받아요. 모으고 쓴 내역이 여기에 보여요.',
		emptyAction: '투표하고 모으기',
		reasons: {
			vote: '투표 참여',
			hint: '반 힌트',
			guess: '닉네임 한 글자',
			ask_hint: '질문 힌트',
			interest: '관심 보내기',
			weekly_grant: '주간 프라임 코인',
			refund: '프라임 환불',
		},
	},
};
