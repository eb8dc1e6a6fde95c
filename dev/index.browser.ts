const MIN_PANEL_WINDOW_WIDTH = 720;

// A wide window shows the phone frame and the panel. The frame loads this page again in an iframe.
const { renderPage } =
	window.innerWidth >= MIN_PANEL_WINDOW_WIDTH
		? await import('./preview/framePage')
		: await import('./preview/appPage');

await renderPage(document.getElementById('root')!);

export {};
