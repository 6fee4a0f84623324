export const en = {
  title: 'Translation',
  enable: 'Translate school content',
  enableHint: 'News, events, syllabuses and more. Downloads up to about 60 MB.',
  chineseActive: 'Available when the app isn’t in Chinese',
  privacy:
    'Google Translate runs on this phone, so the text never leaves it. It can be wrong: check dates in the original.',
  download: 'Download the language pack',
  downloading: 'Downloading… {{percent}}%',
  downloadFailed: 'The download failed. Check your connection.',
  ready: 'Ready, even offline',
  remove: 'Remove the language pack',
  translated: 'Translated by Google',
  original: 'Original text',
  showOriginal: 'Show original',
  showTranslation: 'Show translation',
};
