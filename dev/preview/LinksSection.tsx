import type { ReactElement } from 'react';
import { deviceState } from '../stand-ins/browser/deviceState';
import { useStoredValue } from './useStoredValue';

interface LinksSectionProps {
	onOpenLink: (link: string) => void;
}

export function LinksSection({ onOpenLink }: LinksSectionProps): ReactElement {
	const sharedItem = useStoredValue(deviceState.sharedItems).at(-1);

	return (
		<section>
			<h2>Links and sharing</h2>
			<form className="row" action={(formData) => onOpenLink(String(formData.get('link')).trim())}>
				<input
					name="link"
					aria-label="Link"
					placeholder="A shared link, or hallnote://…"
					required
				/>
				<button>Open link</button>
			</form>
			{sharedItem && (
				<div className="row">
					{sharedItem.imageUri && (
						<a href={sharedItem.imageUri} target="_blank">
							<img src={sharedItem.imageUri} alt="Shared card" width={54} />
						</a>
					)}
					<div>
						<small>{sharedItem.destination === 'clipboard' ? 'Last copied' : 'Last shared'}</small>
						{sharedItem.message}
					</div>
				</div>
			)}
		</section>
	);
}
