export const onboarding = {
	account: '내 계정',
	help: '도움 받기',
	offline: '가입을 마치려면 인터넷에 연결해 주세요.',
	rules: {
		title: '함께 지킬 약속',
		message: '모두가 이 네 가지 규칙을 지켜요.',
		kindness: {
			title: '익명이어도 다정하게',
			message: '괴롭힘, 협박, 소문, 성적인 내용은 안 돼요.',
		},
		privacy: {
			title: '사생활은 지켜 주기',
			message: '다른 사람의 비밀, 연락처, 사진을 퍼뜨리지 않아요.',
		},
		honesty: {
			title: '진짜 나로 참여하기',
			message: '내가 다니는 학교에 가입하고, 남을 사칭하지 않아요.',
		},
		reporting: {
			title: '보면 알려 주기',
			message: '상처 주는 글은 신고해요. 누가 신고했는지 작성자에게 알리지 않아요.',
		},
		consequence: '규칙을 어기면 익명이어도 운영자가 글을 숨기고 이용을 정지할 수 있어요.',
		confirmAge: '만 {{minimumAge}}세 이상이에요',
		accept: '규칙에 동의해요',
	},
	search: {
		title: '어느 학교에 다녀요?',
		label: '학교 이름',
		intro: {
			title: '우리 학교 학생끼리만',
			message: '같은 학교를 인증한 학생만 만나요.',
		},
		empty: {
			title: '학교를 찾지 못했어요',
			message: '철자를 확인하거나 이름의 일부만 입력해 보세요.',
			action: '우리 학교가 없어요',
		},
		hasMore: '검색 결과가 더 있어요. 지역 이름을 함께 입력해 보세요.',
	},
	proof: {
		title: '학교를 인증해 주세요',
		message: '학생들만의 공간을 지키기 위해서예요.',
		change: '변경',
		changeSchool: '학교 변경',
		grade: '학년',
		class: '반',
		gradeAndClassRequired: '학년과 반을 골라 주세요.',
		chooseOne: '인증 방법',
	},
	location: {
		title: '지금 학교에 있어요',
		instant: '바로 인증',
		description: '위치는 한 번만 확인하고 저장하지 않아요.',
		check: '내 위치 확인하기',
		disabledForSchool: '이 학교는 학생증으로만 인증할 수 있어요.',
		permission: {
			title: '위치 권한이 꺼져 있어요',
			message: '괜찮아요. 학생증으로 인증할 수 있어요.',
			reset: '위치로 다시 해 보기',
		},
		failures: {
			tooFar: {
				title: '아직 학교 근처가 아니에요',
				message: '학교에서 500m 안일 때 다시 해 보세요. 학생증으로는 어디서든 인증할 수 있어요.',
			},
			inaccurate: {
				title: '위치가 정확하지 않아요',
				message: '위치 오차가 200m를 넘어요. ‘정확한 위치’를 켜고 창가에서 다시 해 보세요.',
			},
			mocked: {
				title: '가상 위치가 켜져 있어요',
				message: '위치를 바꾸는 앱을 끄고 다시 해 보세요.',
			},
			unavailable: {
				title: '위치를 찾지 못했어요',
				message: '위치 서비스가 켜져 있는지 확인하고 창가에서 다시 해 보세요.',
			},
			rateLimited: {
				title: '오늘은 더 확인할 수 없어요',
				message: '하루 뒤에 위치를 다시 확인하거나, 지금 학생증으로 인증해 보세요.',
			},
		},
	},
	idPhoto: {
		title: '학생증으로 인증하기',
		description: '운영자가 사진을 확인한 뒤 삭제해요.',
		noModerator:
			'이 학교에는 아직 운영자가 없어요. 운영자가 생길 때까지 사진 확인을 기다려야 해요.',
		add: '학생증 사진 올리기',
		sheetTitle: '내 학생증',
		preview: '학생증 사진',
		tips: {
			content: '학교, 이름, 얼굴만 보이면 돼요. 나머지는 가려도 괜찮아요.',
			audience: '우리 학교 운영자만 볼 수 있어요.',
			deletion: '확인이 끝나면 바로 삭제해요.',
		},
		send: '확인 요청하기',
		sending: '사진 보내는 중',
		replace: '다른 사진 쓰기',
	},
	status: {
		gradeAndClass: '{{grade}}학년 {{classNo}}반',
		chooseAnotherSchool: '다른 학교 고르기',
		pending: {
			title: '학생증 확인을 기다리고 있어요',
			message: '앱을 닫아도 괜찮아요.\n결과는 여기에서 볼 수 있어요.',
			tag: '대기 중',
			action: '학교라면 위치로 바로 인증',
		},
		rejected: {
			title: '인증하지 못했어요',
			message: '보낸 사진은 삭제했어요.\n바로 다시 인증할 수 있어요.',
			tag: '반려됨',
			reason: '운영자가 남긴 사유',
			action: '다시 인증하기',
		},
		photoRequired: {
			title: '학생증을 보여 주세요',
			message: '운영자가 재학생 확인을 요청했어요.\n친구와 코인은 그대로 남아 있어요.',
			tag: '학생증 필요',
			action: '학생증으로 인증하기',
		},
	},
	profile: {
		title: '프로필을 만들어요',
		verified: '{{school}} 인증 완료',
		gender: '성별',
		genders: { f: '여자', m: '남자', x: '기타 또는 밝히지 않음' },
		genderFootnote:
			'프로필에는 보이지 않아요. 투표 후보를 정할 때 참고하고, 내가 보낸 표에 성별 아이콘이 붙어요.',
		genderRequired: '성별 항목 중 하나를 골라 주세요.',
		suggest: '같은 반 친구에게 나를 추천',
		suggestDescription: '같은 반 학생에게 ‘같은 반’ 표시와 함께 보여요.',
		submit: 'Hallnote 시작하기',
	},
	nickname: {
		label: '닉네임',
		hint: '친구들이 알아볼 수 있는 이름이 좋아요.',
		length: '{{min}}~{{max}}자로 입력해 주세요.',
		available: '쓸 수 있는 닉네임이에요.',
	},
	avatar: {
		title: '프로필 사진',
		add: '프로필 사진 추가(선택)',
		change: '프로필 사진 바꾸기',
		remove: '사진 삭제',
		uploading: '프로필 사진 올리는 중',
	},
};
