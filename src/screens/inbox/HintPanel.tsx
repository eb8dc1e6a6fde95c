import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/errors';
import { type ReceivedVote, useBuyVoteHint, type VoteHintRequest } from '../../api/inbox';
import { Button } from '../../components/Button';
import { CoinIcon } from '../../components/CoinIcon';
import { FieldGroup } from '../../components/FieldGroup';
import { FlipOnChange } from '../../components/FlipOnChange';
import { NotEnoughCoinsSheet } from '../../components/NotEnoughCoinsSheet';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/ServicesProvider';
import { LetterTiles } from './LetterTiles';

type Hints = ReceivedVote['hints'];

/** Longer than a double tap, whose second press would otherwise buy a second letter. */
const NEXT_LETTER_DELAY_MS = 600;

export function HintPanel({ vote: { id, hints } }: { vote: ReceivedVote }): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'hints' });
	const { haptics } = useServices();
	const { showErrorToast } = useToast();
	const isOnline = useIsOnline();
	const purchase = useBuyVoteHint(id);
	const [refusedPrice, setRefusedPrice] = useState<number | null>(null);
	const letterCount = hints.nickname.letters.length;
	const hasNewLetter = useDebouncedValue(letterCount, NEXT_LETTER_DELAY_MS) !== letterCount;

	function buyHint(request: VoteHintRequest): void {
		purchase.mutate(request, {
			onSuccess: () => haptics.playHaptic('success'),
			onError: (error) =>
				hasErrorCode(error, 'not_enough_coins')
					? setRefusedPrice(hints[request.kind].price)
					: showErrorToast(error),
		});
	}

	function renderBuyButton(request: VoteHintRequest): ReactElement {
		const { price } = hints[request.kind];
		return (
			<Button
				label={String(price)}
				aria-label={t(`${request.kind}.buy`, { price })}
				size="small"
				leading={<CoinIcon size={18} />}
				disabled={!isOnline || purchase.isPending || hasNewLetter}
				isLoading={purchase.isPending && purchase.variables.kind === request.kind}
				onPress={() => buyHint(request)}
			/>
		);
	}

	return (
		<>
			<FieldGroup title={t('title')}>
				<GradeHintRow grade={hints.grade} />
				<FlipOnChange value={hints.class.status} axis="x">
					<ClassHintRow hint={hints.class} buyButton={renderBuyButton({ kind: 'class' })} />
				</FlipOnChange>
				<NicknameHintRow
					hint={hints.nickname}
					buyButton={renderBuyButton({ kind: 'nickname', letterIndex: letterCount })}
				/>
			</FieldGroup>
			<NotEnoughCoinsSheet price={refusedPrice} onClose={() => setRefusedPrice(null)} />
		</>
	);
}

function UnavailableHintRow({ kind }: { kind: keyof Hints }): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'hints' });
	return (
		<Row
			icon="eye-off-outline"
			tone="neutral"
			overline={t(`${kind}.label`)}
			title={t('unavailable')}
			titleVariant="body"
		/>
	);
}

function GradeHintRow({ grade }: Pick<Hints, 'grade'>): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'hints' });
	if (grade === null) {
		return <UnavailableHintRow kind="grade" />;
	}
	return (
		<Row
			icon="school-outline"
			tone="success"
			overline={t('grade.label')}
			title={t('grade.value', { grade })}
			trailing={<Tag label={t('free')} tone="success" />}
		/>
	);
}

interface PaidHintRowProps<Kind extends keyof Hints> {
	hint: Hints[Kind];
	buyButton: ReactElement;
}

function ClassHintRow({ hint, buyButton }: PaidHintRowProps<'class'>): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'hints' });
	const overline = t('class.label');

	switch (hint.status) {
		case 'unavailable':
			return <UnavailableHintRow kind="class" />;
		case 'locked':
			return (
				<Row
					icon="lock-outline"
					overline={overline}
					title={t('class.locked')}
					actions={buyButton}
				/>
			);
		case 'open':
			return (
				<Row
					icon="door-open"
					tone="success"
					overline={overline}
					title={t('class.value', { classNo: hint.classNo })}
					trailing={<Tag label={t('opened')} tone="success" />}
				/>
			);
	}
}

function NicknameHintRow({ hint, buyButton }: PaidHintRowProps<'nickname'>): ReactElement {
	const { t } = useTranslation('inbox', { keyPrefix: 'hints.nickname' });
	if (hint.status === 'unavailable') {
		return <UnavailableHintRow kind="nickname" />;
	}

	const isComplete = hint.status === 'open';
	const offer = t(hint.letters.length === 0 ? 'firstLetter' : 'nextLetter');
	return (
		<View>
			<Row
				icon="format-letter-case"
				tone={isComplete ? 'success' : 'info'}
				overline={t('label')}
				title={isComplete ? t('complete') : offer}
				actions={!isComplete && buyButton}
			/>
			<LetterTiles letters={hint.letters} isComplete={isComplete} />
		</View>
	);
}
