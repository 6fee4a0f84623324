export const en = {
  title: 'Documents',
  certificate: {
    title: 'Enrolment certificate',
    purpose: 'Shows that you are a student this term',
  },
  transcript: { title: 'Transcript', purpose: 'All your final marks, for reference' },
  confirmation: { title: 'Enrolment confirmation', purpose: 'The courses you take this term' },
  download: 'Get PDF',
  view: 'View',
  update: 'Get the latest copy',
  saved: 'Saved {{time}}',
  earlierTerm: 'From an earlier term',
  offline: 'Saved documents still open.',
  note: 'These are the school’s own PDFs. They stay on this phone for offline use until you sign out.',
};
