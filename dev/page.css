@font-face {
  font-family: Pretendard;
  font-weight: 400;
  src: url('../src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 500;
  src: url('../src/assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  src: url('../src/assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  src: url('../src/assets/fonts/Pretendard-Bold.otf');
}

body {
  margin: 0;
  color-scheme: light dark;
  font-family: Pretendard, sans-serif;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: clip;
}

/* A phone shows the caret and the keyboard instead of a focus ring. */
input[type='text'],
input[type='url'],
input[type='search'],
input:not([type]),
textarea {
  outline: none;
}

/* As on a phone, a multiline input grows with its text, and an icon never shrinks. */
textarea {
  field-sizing: content;
}

svg {
  flex-shrink: 0;
}

.story-index {
  flex: 1;
  margin: 0;
  padding: 24px 40px;
  overflow: auto;
  background: Canvas;
  line-height: 1.8;
}
