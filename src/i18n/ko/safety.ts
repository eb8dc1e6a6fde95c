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
	emergency: {
		title: '지금 누군가 위험한가요?',
		message: '한국은 112, 미국은 911에 전화하고 가까운 어른에게 알려 주세요.',
	},
	report: {
		titles: {
			post: '게시글 신고',
			comment: '댓글 신고',
			ask: '질문 신고',
			answer: '답변 신고',
			message: '메시지 신고',
			user: '학생 신고',
		},
		privacy: '신고에 내 이름은 표시되지 않아요.',
		reasonLabel: '신고 사유',
		reasons: {
			about_me: '나에 대한 글이에요',
			bullying: '괴롭힘이나 혐오',
			threat: '협박이나 폭력',
			sexual: '성적인 내용',
			self_harm: '자해나 자살 위험',
			personal_information: '개인정보 노출',
			not_a_student: '우리 학교 학생이 아님',
			spam: '스팸이나 사기',
			other: '그 밖의 문제',
		},
		send: '신고 보내기',
		outcomeTitles: {
			received: '알려 줘서 고마워요',
			takedown: '많이 속상했죠',
			unavailable: '이미 사라졌어요',
			kept: '이미 검토했어요',
		},
		results: {
			received: {
				title: '이제 나에게는 보이지 않아요',
				message: '운영자가 검토한 뒤 삭제됐는지 알려 드릴게요.',
			},
			userReceived: {
				title: '신고를 보냈어요',
				message: '운영자가 검토할 거예요. 다른 사람의 계정에 대한 조치는 공개하지 않아요.',
			},
			takedown: {
				title: '다른 학생에게도 보이지 않아요',
				message: '운영자가 검토할 때까지 숨겨 둘게요. 결과도 알려 드릴게요.',
			},
			unavailable: {
				title: '신고는 접수되지 않았어요',
				message: '신고하기 전에 이미 숨겨졌거나 삭제됐어요.',
			},
			kept: {
				title: '운영자가 그대로 두기로 했어요',
				message: '다시 신고할 수는 없어요. 여전히 걱정된다면 아래에서 도움을 받아 보세요.',
			},
		},
		noModerator:
			'우리 학교에는 아직 운영자가 없어서 검토를 기다려야 해요. 급하면 메일로 알려 주세요: {{supportEmail}}',
		block: '{{nickname}} 님 차단',
		blockDescription: '상대에게 알림이 가지 않아요.',
		mute: '이 작성자 숨기기',
		muteDescription: '모든 친구에게 보낸 질문에 적용돼요.',
		help: '도움 받기',
		helpDescription: '언제든 이야기할 수 있어요.',
	},
	help: {
		title: '도움 받기',
		heading: '혼자 견디지 않아도 돼요',
		message: '속상하거나 걱정되는 일이 있다면 믿을 수 있는 어른이나 상담 전화에 이야기해 보세요.',
		helplinesTitle: '24시간 상담 전화',
		helplines: {
			schoolViolence: { title: '학교폭력 신고·상담', region: '한국' },
			youthCounseling: { title: '청소년 상담', region: '한국' },
			crisis: { title: '자살·위기 상담', region: '미국' },
		},
		call: '{{phoneNumber}}에 전화하기',
		appTitle: '앱 문의',
		contact: '메일로 문의하기',
		openErrors: {
			tel: '이 기기에서는 전화를 걸 수 없어요. 다른 전화로 {{address}}에 걸어 주세요.',
			mailto: '메일 앱을 열 수 없어요. 문의 주소: {{address}}',
		},
	},
	anonymity: {
		title: '익명은 이렇게 지켜져요',
		heading: '보내기 전에 알아 두세요',
		message: '무엇이 숨겨지고, 무엇이 힌트로 열리고, 무엇은 약속할 수 없는지 알려 드릴게요.',
		sections: {
			disclosures: '상대가 알 수 있는 것',
			protections: '이렇게 보호해요',
			limits: '그래도 티가 날 수 있는 경우',
		},
		topics: {
			votes: {
				title: '투표',
				message:
					'내가 고른 친구에게 내 성별과 학년이 보여요. 코인을 쓰면 반을 알 수 있고, 닉네임도 한 글자씩 끝까지 열 수 있어요.',
			},
			answers: {
				title: '질문에 남긴 답변',
				message: '친구는 내 학년만 열어 볼 수 있어요. Prime도 그 이상은 못 봐요.',
			},
			board: {
				title: '익명 게시글과 댓글',
				message:
					'힌트는 없지만 바로 올라가서 언제 썼는지는 보여요. “익명 2” 같은 번호는 그 글 안에서만 쓰여요.',
			},
			interest: { title: '관심 표현', message: '학년만 보이고 이름은 보이지 않아요.' },
			named: {
				title: '내가 올린 질문과 채팅',
				message: '익명이 아니에요. 내 닉네임과 사진이 보여요.',
			},
			moderators: {
				title: '학교 운영자도 몰라요',
				message: '운영자는 누구인지 모르는 채로 익명 글을 숨기고 작성자를 정지할 수 있어요.',
			},
			timing: {
				title: '조금 늦게 전달돼요',
				message: '투표, 답변, 관심은 모아서 전달되고, 내가 접속 중인지도 보이지 않아요.',
			},
			smallGrades: {
				title: '인원이 적은 학년은 힌트가 없어요',
				message:
					'같은 학년이 3명 이상일 때만 학년이 힌트로 나와요. 다만 힌트가 없으면 인원이 적은 학년이라는 건 알 수 있어요.',
			},
			photos: {
				title: '사진 정보는 지워요',
				message: '모든 사진에서 위치와 카메라 정보를 지워요.',
			},
			authenticity: { title: '모두 진짜예요', message: '투표, 답변, 관심을 지어내는 일은 없어요.' },
			writing: {
				title: '내가 쓴 내용',
				message: '말투나 사진, 나만 아는 이야기로 친구가 눈치챌 수 있어요.',
			},
			comparison: {
				title: '사람이 적을 때',
				message:
					'친구가 적거나 몇 명에게만 보낸 질문이면 짐작하기 쉬워요. 친구끼리 서로 맞춰 볼 수도 있어요.',
			},
			blocking: {
				title: '차단',
				message:
					'차단하면 서로에게 한 투표가 사라져서 티가 날 수 있어요. 답변과 익명 글은 그대로 남아요.',
			},
			operator: {
				title: '서비스에 남는 기록',
				message:
					'누가 무엇을 썼는지는 서버에 저장돼요. 서비스 제공자는 이를 확인할 수 있고, 법에 따라 확인해야 할 때도 있어요.',
			},
		},
	},
};
