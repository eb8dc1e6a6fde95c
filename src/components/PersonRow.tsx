import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { Row, type RowProps } from './Row';

interface PersonRowProps extends Omit<RowProps, 'title' | 'leading' | 'icon'> {
	person: { nickname: string; avatarUrl?: string | null };
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
	return (
		<Row
			title={person.nickname}
			titleVariant="bodyStrong"
			numberOfLines={1}
			leading={<Avatar nickname={person.nickname} avatarUrl={person.avatarUrl} />}
			{...rowProps}
		/>
	);
}
