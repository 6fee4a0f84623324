export const en = {
  title: 'Freshman',
  welcome: 'Welcome, {{name}}',
  remaining_one: '{{count}} step left to settle in',
  remaining_other: '{{count}} steps left to settle in',
  allDone: 'You’re all set',
  checklist: 'Checklist',
  checklistNote: 'These are Nextbell’s suggestions. Follow the school’s own instructions too.',
  step: {
    fees: 'Pay your tuition',
    mail: 'Try your school email',
    timetable: 'Check your timetable',
    rooms: 'Find your classrooms',
    wifi: 'Join the campus Wi-Fi',
    reminders: 'Turn on class reminders',
  },
  sendTestMail: 'Send yourself an email',
  dates: {
    title: 'Key dates',
    orientation: 'Orientation',
    classesStart: 'Classes start',
    midterms: 'Midterms',
    inDays_one: 'In {{count}} day',
    inDays_other: 'In {{count}} days',
  },
  guides: 'Your first week',
  guide: {
    rooms: {
      title: 'Reading a room number',
      body: 'G313 is building G, floor 3. A second letter B, as in CB105, means the basement.',
    },
    campuses: {
      title: 'Two campuses',
      body: 'Bo’ai and Tianmu are 9 km apart, and both have buildings A, B and C. Check the campus before you set off.',
    },
    courses: {
      title: 'Choosing courses',
      body: 'Enrolment has two rounds, then manual add and drop. Try a course on your timetable first to spot clashes.',
    },
    term: {
      title: 'How a term runs',
      body: 'Finals are in week 16, followed by two weeks of flexible teaching. Teachers may move their exams.',
    },
    support: {
      title: 'Someone to talk to',
      body: 'The counselling centre is free on both campuses. Call to make an appointment.',
    },
  },
  closed: 'For new students',
  closedHint: 'This area opens for first-year students during their first weeks.',
  exploreCampus: 'Explore the campus',
};
