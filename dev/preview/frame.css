:root {
	color-scheme: light dark;
	--border: light-dark(#e1e5ed, #2c313d);
	--supporting-text: light-dark(#586072, #a0a8b8);
	background: light-dark(#e9ecf3, #08090d);
	color: light-dark(#12151c, #eef0f5);
	font:
		14px/20px Pretendard-Regular,
		sans-serif;
}
.preview {
	display: flex;
	justify-content: center;
	gap: 4vw;
	height: 100%;
	padding: 0 16px;
	overflow: hidden;
}
main {
	display: flex;
	flex: 0 0 410px;
	align-items: center;
	justify-content: center;
}
iframe {
	flex: none;
	border: 10px solid light-dark(#12151c, #2c313d);
	box-shadow: 0 16px 48px #12151c40;
}
aside {
	display: grid;
	flex: 0 1 460px;
	align-content: safe center;
	gap: 12px;
	padding: 16px 0;
	overflow-y: auto;
	overflow-wrap: anywhere;
}
section {
	display: grid;
	gap: 8px;
	padding: 16px;
	border: 1px solid var(--border);
	border-radius: 12px;
	background: light-dark(#fff, #1a1d25);
}
h1 {
	margin: 0;
	font: 24px/32px Pretendard-ExtraBold;
}
h2 {
	margin: 0;
	font: 16px/24px Pretendard-SemiBold;
}
p {
	margin: 0;
	color: var(--supporting-text);
	white-space: pre-line;
}
[role='alert'] {
	color: light-dark(#c8233b, #ff8a98);
}
small {
	display: block;
	color: var(--supporting-text);
	font: 12px/20px Pretendard-Regular;
}
code {
	float: right;
	font: 16px/20px Pretendard-SemiBold;
	letter-spacing: 1px;
	user-select: all;
}
summary {
	cursor: pointer;
}
.grid {
	display: grid;
	grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
	align-items: end;
	gap: 8px;
}
.row {
	display: flex;
	gap: 8px;
}
button,
input,
select {
	box-sizing: border-box;
	min-height: 38px;
	padding: 8px;
	border: 0;
	border-radius: 8px;
	font: inherit;
}
input,
select {
	width: 100%;
	background: light-dark(#eceff5, #262b36);
	color: inherit;
}
button {
	flex: none;
	padding-inline: 12px;
	background: light-dark(#e7effe, #172a4f);
	color: light-dark(#1259d9, #7fb0ff);
	font-family: Pretendard-SemiBold;
	cursor: pointer;
}
button:hover {
	box-shadow: inset 0 0 0 1px;
}
button:disabled {
	opacity: 0.6;
	cursor: progress;
}
