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
.surfaces {
  display: grid;
  grid-template-columns: repeat(2, 164px);
  gap: 12px;
}
.surfaces > :not(.nextClass, .exams) {
  grid-column: span 2;
  margin-bottom: 0;
}
.surfaces > p {
  margin: 0;
}
.surfaces .widget {
  --quiet: light-dark(#646b78, #9aa3b0);
  --accent: light-dark(#047857, #4ade9b);
  display: flex;
  flex-direction: column;
  height: 164px;
  margin: 0;
  padding: 14px 16px;
  border-radius: 22px;
  background: light-dark(#fff, #161b22);
  color: inherit;
  line-height: 17px;
  text-align: start;
}
.surfaces :is(.nextClass, .countdown) {
  --quiet: #e3f8ee;
  --accent: #e3f8ee;
  background: linear-gradient(135deg, #047857, #0b5563);
  color: #fff;
}
.surfaces .countdown {
  flex-direction: row;
  align-items: center;
  gap: 12px;
  height: auto;
}
.widget .heading {
  display: flex;
  justify-content: space-between;
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
}
.widget .value {
  margin-top: auto;
  font-size: 30px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 38px;
}
.countdown .value {
  margin-top: 0;
}
.widget b {
  font-weight: 600;
}
.widget small {
  color: var(--quiet);
  font-size: 12px;
}
.widget > :is(b, small) {
  max-height: 2lh;
  overflow: hidden;
}
.widget .row {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
}
.widget .row i {
  width: 4px;
  height: 30px;
  border-radius: 2px;
}
.widget .lines {
  display: grid;
  flex: 1;
}
.widget .lines > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
