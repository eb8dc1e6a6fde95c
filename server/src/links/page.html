<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#1463f3">
<meta property="og:title" content="Hallnote">
<meta property="og:description" content="Someone passed you a note. 쪽지가 도착했어요.">
<link rel="icon" href="data:,">
<title>Hallnote</title>
<style>
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid;
    place-items: center;
    min-height: 100svh;
    padding: 24px;
    background: #1463f3 linear-gradient(135deg, #1463f3, #4a2bd8) no-repeat;
    color: #fff;
    font: 1rem/1.5 Pretendard, system-ui, sans-serif;
    text-align: center;
    word-break: keep-all;
  }
  main { display: grid; gap: 24px; justify-items: center; width: 100%; max-width: 340px; }
  svg { width: 88px; transform: rotate(-6deg); filter: drop-shadow(0 12px 20px #12122e55); }
  h1 { font-size: 2rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; }
  h1 span { margin-top: 8px; font-size: 1.25rem; font-weight: 600; }
  span { display: block; }
  a {
    width: 100%;
    padding: 10px 20px;
    border-radius: 999px;
    background: #fff;
    box-shadow: 0 8px 24px #12122e40;
    color: #1259d9;
    font-size: 1.125rem;
    font-weight: 700;
    text-decoration: none;
  }
  a span { font-size: 0.875rem; font-weight: 600; }
  a:active { transform: scale(0.97); }
  a:focus-visible { outline: 3px solid #ffc533; outline-offset: 3px; }
  p { font-size: 0.875rem; text-wrap: balance; }
  p span { margin-top: 8px; }
</style>
</head>
<body>
<main>
  <svg viewBox="0 0 32 32" role="img" aria-label="Hallnote">
    <path fill="#fff" d="M8 0h16a8 8 0 0 1 8 8v13L21 32H8a8 8 0 0 1-8-8V8a8 8 0 0 1 8-8z"/>
    <path fill="#ffc533" d="M32 21L21 32v-7a4 4 0 0 1 4-4z"/>
    <path fill="#de2a55" d="M15 22c-5-3.6-8-6.5-8-10a4.4 4.4 0 0 1 8-2.5A4.4 4.4 0 0 1 23 12c0 3.5-3 6.4-8 10z"/>
  </svg>
  <h1>Someone passed you a note <span lang="ko">쪽지가 도착했어요</span></h1>
  <a href="{app_url}">Open in Hallnote <span lang="ko">Hallnote에서 열기</span></a>
  <p>
    It opens only for verified students of the same school. No app yet? Install Hallnote, then tap
    the link again.
    <span lang="ko">같은 학교에서 인증한 학생만 열 수 있어요. 앱이 없다면 Hallnote를 설치하고 링크를 다시 눌러 주세요.</span>
  </p>
</main>
</body>
</html>
