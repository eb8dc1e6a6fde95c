export const passkeys = {
	title: '패스키',
	explanation: '패스키가 있으면 얼굴, 지문, 화면 잠금으로 바로 로그인해요.',
	privacyNote:
		'얼굴과 지문 정보는 Hallnote에 전달되지 않아요. 이메일로도 언제든 로그인할 수 있어요.',
	offline: '연결되면 패스키를 바꿀 수 있어요.',
	unsupported: '이 휴대폰에서는 패스키를 만들 수 없어요. 이메일로 계속 로그인할 수 있어요.',
	emptyTitle: '아직 패스키가 없어요',
	add: '패스키 추가',
	added: '패스키를 추가했어요.',
	alreadyRegistered: '이 휴대폰에는 이미 패스키가 있어요.',
	platforms: { ios: 'iPhone 패스키', android: 'Android 패스키' },
	addedOn: '{{date}} 추가',
	lastUsed: '{{date}} 마지막 사용',
	neverUsed: '아직 쓰지 않았어요',
	offer: { title: '다음엔 코드 없이 로그인해요' },
	signIn: {
		action: '패스키로 로그인',
		notFound: '이 휴대폰에는 패스키가 없어요. 이메일로 계속해 주세요.',
	},
	remove: {
		label: '{{date}}에 추가한 {{name}} 삭제',
		title: '이 패스키를 삭제할까요?',
		message: '더는 이 패스키로 로그인할 수 없어요. 이미 로그인한 휴대폰은 그대로 유지돼요.',
		confirm: '삭제',
		done: '패스키를 삭제했어요.',
	},
};
