@import '@fontsource-variable/inter/wght.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

@font-face {
  font-family: Montserrat-ExtraBold;
  src: url('@expo-google-fonts/montserrat/800ExtraBold/Montserrat_800ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#f9fafb, #0b0f14);
}

#root {
  display: flex;
}

/* Replaces the phone's system font, so that screenshots match on every machine. */
body :is([dir='auto'], input, textarea) {
  font-family: 'Inter Variable', 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
}

/* An inactive tab lies behind the active one. As on a phone, its controls must not take the focus. */
[aria-hidden='true'] :is(button, input, [tabindex]) {
  visibility: hidden;
}

/* As on a phone, a covered screen keeps its layout. The web stack's `display: none` discards it. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Text fields draw their own focus ring. */
input,
textarea {
  outline: none;
}

.system-toast {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  max-width: 480px;
  margin: auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #1f2937;
  box-shadow: 0 8px 24px #0005;
  color: #fff;
  font:
    14px/20px 'Inter Variable',
    sans-serif;
  text-align: left;
  white-space: pre-line;
}

.system-toast::first-line {
  font-weight: 700;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
