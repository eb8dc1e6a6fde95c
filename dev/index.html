<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Hallnote preview</title>
		<link rel="icon" href="data:," />
		<style>
			@font-face {
				font-family: Pretendard-Regular;
				src: url('../assets/fonts/Pretendard-Regular.otf');
			}
			@font-face {
				font-family: Pretendard-SemiBold;
				src: url('../assets/fonts/Pretendard-SemiBold.otf');
			}
			@font-face {
				font-family: Pretendard-ExtraBold;
				src: url('../assets/fonts/Pretendard-ExtraBold.otf');
			}
			@font-face {
				font-family: MaterialDesignIcons;
				src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
			}
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			#splash {
				position: fixed;
				inset: 0;
				background: #1463f3;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
		<div id="splash"></div>
		<script type="module" src="/index.browser.ts"></script>
	</body>
</html>
