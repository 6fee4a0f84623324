export const en = {
  title: 'Exams',
  expected: 'Expected',
  sheetTitle_one: 'Expected exam',
  sheetTitle_other: 'Expected exams',
  named: { midterm: '{{course}} midterm', final: '{{course}} final' },
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  now: 'Now',
  thisWeek: 'This week',
  dayUnknown: '{{range}}, ask your teacher',
  explanation:
    'The school publishes only exam weeks, so this is your usual class time in that week. Teachers may choose another day.',
  noExam: 'No exam',
  none: 'No exams left this term.',
};
