export const interests = {
	title: '받은 관심',
	seeAll: '모두 보기',
	explanation:
		'모두 우리 학교 학생이 직접 보낸 관심이에요. 그 학년 가입자가 3명보다 적으면 학년은 숨겨요. 설정에서 받지 않을 수도 있어요.',
	emptyTitle: '아직 받은 관심이 없어요',
	emptyMessage: '우리 학교 누군가가 관심을 보내면 여기에 보여요.',
	card: {
		title: '누군가 나에게 관심이 있어요',
		grade: '{{grade}}학년',
		gradeHidden: '학년 비공개',
	},
	send: {
		title: '관심 보내기',
		description: '익명으로 보내요 · 프라임 전용',
		preview: '{{nickname}} 님에게는 이렇게만 보여요.',
		anonymousTitle: '내 이름은 보이지 않아요',
		anonymousMessage: '우리 학년 가입자가 3명보다 적으면 학년도 숨겨요.',
		limitTitle: '한 사람에게 일주일에 한 번',
		limitMessage: '몇 분 안에 도착하고, 보낸 뒤에는 취소할 수 없어요.',
		balance: '프라임 코인이 {{primeCoins}}개 있어요.',
		lowBalance: '프라임 코인이 부족해요. ({{primeCoins}}/{{price}})',
		primeRequired: '프라임 가입과 프라임 코인 {{price}}개가 필요해요.',
		submit: '프라임 코인 {{price}}개로 보내기',
		openStore: '스토어 열기',
		sent: '관심을 보냈어요. 곧 도착해요.',
	},
};
