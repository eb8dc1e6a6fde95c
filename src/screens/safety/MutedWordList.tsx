import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
	type MutedWord,
	useAddMutedWord,
	useDeleteMutedWord,
	useMutedWords,
} from '../../api/mutes';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldGroup } from '../../components/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useToast } from '../../hooks/useToast';
import { createTextSchema } from '../../utils/graphemes';

export function MutedWordList(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted.words' });
	const query = useMutedWords();

	return (
		<ScrollContent onRefresh={query.refetch}>
			<MutedWordForm />
			<QueryView query={query} skeleton={<SkeletonRows count={3} leading="none" />}>
				{({ items }) =>
					items.length === 0 ? (
						<EmptyState
							emoji="🙊"
							color="violet"
							title={t('emptyTitle')}
							message={t('emptyMessage')}
						/>
					) : (
						<FieldGroup footnote={t('footnote')}>
							{items.map((mutedWord) => (
								<MutedWordRow key={mutedWord.id} {...mutedWord} />
							))}
						</FieldGroup>
					)
				}
			</QueryView>
		</ScrollContent>
	);
}

function MutedWordForm(): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted.words' });
	const addWord = useAddMutedWord();
	const schema = object({
		word: createTextSchema(TEXT_LIMITS.mutedWord, t('lengthError', TEXT_LIMITS.mutedWord)),
	});
	const form = useForm({ defaultValues: { word: '' }, resolver: yupResolver(schema) });
	const { field, fieldState } = useController({ control: form.control, name: 'word' });
	const submitForm = useSubmitForm(form, async ({ word }) => {
		await addWord.mutateAsync(word);
		form.reset();
	});

	return (
		<TextField
			label={t('label')}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="done"
			value={field.value}
			onChangeText={field.onChange}
			onSubmitEditing={submitForm}
			error={form.formState.errors.root?.message ?? fieldState.error?.message}
			trailing={
				<Button
					label={t('add')}
					size="small"
					disabled={field.value.trim() === ''}
					onPress={submitForm}
				/>
			}
		/>
	);
}

function MutedWordRow({ id, word }: MutedWord): ReactElement {
	const { t } = useTranslation('safety', { keyPrefix: 'muted.words' });
	const { showErrorToast } = useToast();
	const deletion = useDeleteMutedWord();

	return (
		<Row
			title={word}
			actions={
				<IconButton
					icon="close"
					label={t('unmute', { word })}
					variant="neutral"
					disabled={deletion.isPending}
					onPress={() => deletion.mutate(id, { onError: showErrorToast })}
				/>
			}
		/>
	);
}
