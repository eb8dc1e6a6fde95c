import type { StudentOptions } from './builders';

/** The students of Hanbit High School. Each one's email is `<key>@hanbit.example`. */
export const roster = {
	yuna: { nickname: 'Yuna', gender: 'f', grade: 2, classNo: 7, coins: 145 },
	minseo: {
		nickname: 'Minseo',
		gender: 'f',
		grade: 2,
		classNo: 7,
		coins: 320,
		primeCoins: 30,
		isPrime: true,
	},
	jun: { nickname: 'jun_07', gender: 'm', grade: 2, classNo: 3, coins: 60 },
	haneul: { nickname: 'Haneul', gender: 'x', grade: 2, classNo: 7, coins: 20 },
	dohyun: { nickname: 'Dohyun', gender: 'm', grade: 2, classNo: 7 },
	seoyeon: { nickname: 'Seoyeon', gender: 'f', grade: 2, classNo: 4 },
	rina: { nickname: 'Rina', gender: 'f', grade: 1, classNo: 2 },
	sora: { nickname: 'Sora', gender: 'f', grade: 2, classNo: 7 },
	taeho: { nickname: 'Taeho', gender: 'm', grade: 2, classNo: 3, coins: 35 },
	jiwoo: { nickname: '지우', gender: 'f', grade: 2, classNo: 7 },
	siwoo: { nickname: 'Siwoo', gender: 'm', grade: 3, classNo: 1 },
	chaewon: { nickname: '채원🌷', gender: 'f', grade: 3, classNo: 5 },
	eunho: { nickname: 'eunho.film', gender: 'm', grade: 3, classNo: 5 },
	nari: { nickname: 'Nari', gender: 'f', grade: 1, classNo: 2 },
	// The widest nickname that the rules allow.
	woojin: { nickname: '매점앞에서만나는우진이형', gender: 'm', grade: 3, classNo: 1 },
	hajun: { nickname: 'Hajun', gender: 'm', grade: 2, classNo: 7 },
	yerin: { nickname: '예린', gender: 'f', grade: 2, classNo: 7 },
	daniel: { nickname: 'Daniel', gender: 'm', grade: 2, classNo: 3 },
	bomi: { nickname: 'bomi_bom', gender: 'f', grade: 2, classNo: 4 },
	geon: { nickname: '건우', gender: 'm', grade: 2, classNo: 3 },
	sua: { nickname: 'Sua', gender: 'f', grade: 2, classNo: 4 },
	ian: { nickname: 'Ian', gender: 'm', grade: 1, classNo: 2 },
	dain: { nickname: '다인', gender: 'f', grade: 1, classNo: 6 },
	leo: { nickname: 'Leo⚽', gender: 'm', grade: 1, classNo: 6 },
	arin: { nickname: 'Arin', gender: 'x', grade: 1, classNo: 2 },
	junseo: { nickname: '준서', gender: 'm', grade: 1, classNo: 6 },
	hyewon: { nickname: 'Hyewon', gender: 'f', grade: 3, classNo: 5 },
	minjae: { nickname: 'Minjae', gender: 'm', grade: 3, classNo: 1 },
	sol: { nickname: 'Sol', gender: 'x', grade: 3, classNo: 2 },
	gaeun: { nickname: '가은', gender: 'f', grade: 3, classNo: 2 },
} satisfies Record<string, StudentOptions>;

export type StudentKey = keyof typeof roster;

/** All members of a group are friends with each other. Yuna has 12 friends, and Sora has 3. */
export const friendGroups: StudentKey[][] = [
	['yuna', 'minseo', 'jun', 'haneul', 'dohyun', 'seoyeon', 'jiwoo', 'taeho'],
	['yuna', 'minseo', 'rina', 'siwoo', 'chaewon', 'eunho', 'woojin'],
	['sora', 'minseo', 'jun', 'haneul'],
	['jun', 'taeho', 'daniel', 'geon', 'hajun', 'leo'],
	['seoyeon', 'bomi', 'sua', 'yerin', 'jiwoo'],
	['rina', 'nari', 'ian', 'dain', 'leo', 'arin', 'junseo'],
	['siwoo', 'chaewon', 'hyewon', 'minjae', 'sol', 'gaeun'],
];

export const friendRequests: [requester: StudentKey, addressee: StudentKey][] = [
	['nari', 'yuna'],
	['hajun', 'yuna'],
	['yuna', 'hyewon'],
	['bomi', 'minseo'],
];
