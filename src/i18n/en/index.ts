import { ask } from './ask';
import { auth } from './auth';
import { board } from './board';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { friends } from './friends';
import { inbox } from './inbox';
import { interests } from './interests';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { safety } from './safety';
import { settings } from './settings';
import { share } from './share';
import { store } from './store';
import { vote } from './vote';

export const en = {
	ask,
	auth,
	board,
	chat,
	common,
	errors,
	friends,
	inbox,
	interests,
	moderation,
	notifications,
	onboarding,
	passkeys,
	photos,
	safety,
	settings,
	share,
	store,
	vote,
};
