@import '@fontsource-variable/inter/wght.css';

html {
  color-scheme: light dark;
  background: light-dark(#e5e7eb, #05070a);
  color: light-dark(#111827, #f3f4f6);
  font:
    14px/20px 'Inter Variable',
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  padding: 16px;
}
iframe {
  flex: none;
  border: 10px solid #1f2937;
  border-radius: 36px;
}
aside {
  width: 420px;
}
h2 {
  margin: 20px 0 8px;
  font-size: 14px;
}
button {
  margin: 0 6px 6px 0;
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: light-dark(#fff, #212832);
  font: inherit;
  cursor: pointer;
}
button:hover,
button[aria-pressed='true'] {
  background: #047857;
  color: #fff;
}
.login {
  margin: 0 0 8px;
  padding: 10px 14px;
  border-radius: 12px;
  background: light-dark(#fff, #161b22);
}
code {
  margin-right: 16px;
  font-weight: 700;
  user-select: all;
}
