import { useCurrentUser } from '../../api/account';
import { useIsSuspended } from '../../hooks/useIsSuspended';

interface BoardPermissions {
	/** Students can report, and delete their own items, even while suspended. */
	isStudent: boolean;
	/** Posting, editing, commenting and liking. */
	canWrite: boolean;
	canBeAnonymous: boolean;
}

export function useBoardPermissions(): BoardPermissions {
	const { role, school } = useCurrentUser();
	const isSuspended = useIsSuspended();
	const isStudent = role === 'student';
	return {
		isStudent,
		canWrite: isStudent && !isSuspended,
		canBeAnonymous: !!school?.allowsAnonymousPosts,
	};
}
