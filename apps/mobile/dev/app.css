/* What the native projects give the app: its fonts and a full-screen root view. */
@font-face {
  font-family: 'PretendardStd-Regular';
  src: url('../assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: 'PretendardStd-SemiBold';
  src: url('../assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: 'PretendardStd-Bold';
  src: url('../assets/fonts/PretendardStd-Bold.otf');
}
@font-face {
  font-family: 'KleeOne-SemiBold';
  src: url('../assets/fonts/KleeOne-SemiBold.ttf');
}
html,
body,
#root {
  height: 100%;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone selects no text. A browser would move a caret on each tap, and locate it on each frame. */
body {
  user-select: none;
}

/* A phone keeps the layout of a covered screen or an inactive tab, and does not draw it. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A browser scrolls a hidden overflow to show a focused child; a phone does not. */
[data-testid='pan-viewport'] {
  overflow: clip !important;
}
