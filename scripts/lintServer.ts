import { runCargo } from '../dev/backend/cargo';
import { runScript } from '../dev/backend/processes';

async function main(): Promise<void> {
	await runCargo(['fmt', '--check']);
	await runCargo(['clippy', '--locked', '--all-targets', '--', '-D', 'warnings']);
}

runScript(main);
