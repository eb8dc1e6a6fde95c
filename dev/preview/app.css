/* Makes the browser draw the app as a phone does. */
body {
	overflow: hidden;
	word-break: keep-all;
}
#root {
	display: flex;
	flex-direction: column;
}
* {
	scrollbar-width: none;
}
input,
textarea {
	outline: none;
}
textarea {
	field-sizing: content;
}

/* The insets of a phone with a notch, or of one with a home button if the window is short. */
.system-bars {
	--inset-top: 47px;
	--inset-bottom: 34px;
	--status-bar-padding: 30px;
	--status-bar-glyph-height: 14px;
}
@media (max-height: 700px) {
	.system-bars {
		--inset-top: 20px;
		--inset-bottom: 0px;
		--status-bar-padding: 10px;
		--status-bar-glyph-height: 10px;
	}
}

/* A page cannot set env(safe-area-inset-*), so this overrides the elements that are padded by it. */
.system-bars [style*='safe-area-inset-top'] {
	padding-top: var(--inset-top) !important;
	padding-bottom: var(--inset-bottom) !important;
}

.system-bars body::before,
.system-bars body::after {
	content: '';
	position: fixed;
	z-index: 100000;
	pointer-events: none;
	/* White over a dark background, black over a light one. */
	backdrop-filter: grayscale(1) invert(1) contrast(100);
}
.system-bars body::before {
	inset: 0 var(--status-bar-padding) auto;
	height: var(--inset-top);
	mask:
		url('statusBarTime.svg') left 60% / auto var(--status-bar-glyph-height) no-repeat,
		url('statusBarIcons.svg') right 60% / auto var(--status-bar-glyph-height) no-repeat;
}
.system-bars body::after {
	inset: auto calc(50% - 67px) 8px;
	height: min(5px, var(--inset-bottom));
	border-radius: 3px;
}

.notification-banner {
	position: fixed;
	z-index: 100001;
	top: calc(var(--inset-top, 0px) + 4px);
	left: 8px;
	width: calc(100% - 16px);
	padding: 12px 16px;
	border: 0;
	border-radius: 20px;
	background: #2c313d;
	box-shadow: 0 8px 24px #0005;
	color: #fff;
	font: 14px/20px Pretendard-Regular;
	text-align: left;
	overflow-wrap: anywhere;
	cursor: pointer;
	animation: show-banner 6s forwards;
}
.notification-banner::before {
	content: attr(data-title);
	display: block;
	font-family: Pretendard-SemiBold;
}
.notification-banner::after {
	content: attr(data-body);
}
@keyframes show-banner {
	0%,
	100% {
		translate: 0 calc(-100% - 80px);
		visibility: hidden;
	}
	5%,
	95% {
		translate: 0;
		visibility: visible;
	}
}
