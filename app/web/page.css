@font-face {
  font-family: Inter-Regular;
  src: url('./fonts/Inter-Regular.woff2');
  font-display: swap;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('./fonts/Inter-SemiBold.woff2');
  font-display: swap;
}

@font-face {
  font-family: Inter-Bold;
  src: url('./fonts/Inter-Bold.woff2');
  font-display: swap;
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('./fonts/Inter-ExtraBold.woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #f8fafc;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0f172a;
  }
}

#root {
  display: flex;
}

/* The frame around a field lights up instead. */
input:focus,
textarea:focus {
  outline: none;
}
