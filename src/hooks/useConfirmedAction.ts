import type { ConfirmOptions } from '../components/ConfirmDialog';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

interface ConfirmedAction {
	dialog: ConfirmOptions;
	runAction(): Promise<unknown>;
	successMessage: string;
}

/** Asks first, runs the action and shows its outcome in a toast. Resolves to whether it succeeded. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<boolean> {
	const confirm = useConfirm();
	const { showToast, showErrorToast } = useToast();

	return async ({ dialog, runAction, successMessage }) => {
		if (!(await confirm(dialog))) {
			return false;
		}
		try {
			await runAction();
		} catch (error) {
			showErrorToast(error);
			return false;
		}
		showToast(successMessage);
		return true;
	};
}
