import { useCurrentUser } from '../../api/account';

interface BoardPermissions {
	/** Students can report, and delete their own items, even while suspended. */
	isStudent: boolean;
	/** Posting, editing, commenting and liking. */
	canWrite: boolean;
	canBeAnonymous: boolean;
}

export function useBoardPermissions(): BoardPermissions {
	const { role, suspension, school } = useCurrentUser();
	const isStudent = role === 'student';
	return {
		isStudent,
		canWrite: isStudent && suspension === null,
		canBeAnonymous: !!school?.allowsAnonymousPosts,
	};
}
