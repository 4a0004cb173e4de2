export const statistics = {
  title: 'Statistics',
  empty: 'Start a training session to see progress.',
  emptyDetail: 'Sessions on species count here, not those on families or genera.',
  startTraining: 'Start training',
  dueToday: 'due today',
  learnedOf: 'of {{total}} learned',
  correctToday: 'correct today',
  noAnswersToday: 'no answers today',
  today: 'Today',
  trainDue_one: 'Train {{count}} due species',
  trainDue_other: 'Train {{count}} due species',

  boxes: {
    title: 'Species by box',
    remark: 'Boxes 4 and 5 count as learned',
    name: 'Box {{box}}',
    new: 'new',
    interval_one: '{{count}} day',
    interval_other: '{{count}} days',
    description_one: 'Box {{box}}: {{count}} species',
    description_other: 'Box {{box}}: {{count}} species',
  },
  accuracy: {
    title: 'Accuracy, last 30 days',
    up_one: 'Up {{count}} point',
    up_other: 'Up {{count}} points',
    down_one: 'Down {{count}} point',
    down_other: 'Down {{count}} points',
    none: 'No answers in the last 30 days.',
    description: '{{date}}: {{value}}% correct',
  },
  forecast: {
    title: 'Due in the next 14 days',
    description_one: '{{date}}: {{count}} species due',
    description_other: '{{date}}: {{count}} species due',
  },
  confused: {
    title: 'Most confused',
    count_one: 'once',
    count_other: '{{count}} times',
  },
  families: {
    title: 'Weakest families',
    remark: 'Tap one to train it',
    tally: '{{correctCount}} of {{answerCount}} correct',
  },
  readiness: {
    title: 'Exam readiness',
    estimate: 'You could name about {{value}}% from memory',
    basis:
      'You recalled {{recalledCount}} of {{checkedCount}} species at the first try of a day, and have seen {{seenCount}} of {{totalCount}}.',
    pendingTitle: 'Not enough answers from memory yet',
    pending:
      'So far {{checkedCount}} of the {{requiredCount}} species needed. Covered mode, written mode and mock exams count; multiple choice does not.',
  },
};
