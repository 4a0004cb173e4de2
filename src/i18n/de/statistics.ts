import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  title: 'Statistik',
  empty: 'Starte eine Trainingsrunde, um deinen Fortschritt zu sehen.',
  emptyDetail: 'Hier zählen Runden zu Arten, nicht die zu Familien oder Gattungen.',
  startTraining: 'Training starten',
  dueToday: 'heute fällig',
  learnedOf: 'von {{total}} gelernt',
  correctToday: 'heute richtig',
  noAnswersToday: 'heute nicht geübt',
  today: 'Heute',
  trainDue_one: '{{count}} fällige Art üben',
  trainDue_other: '{{count}} fällige Arten üben',

  boxes: {
    title: 'Arten je Fach',
    remark: 'Fach 4 und 5 gelten als gelernt',
    name: 'Fach {{box}}',
    new: 'neu',
    interval_one: '{{count}} Tag',
    interval_other: '{{count}} Tage',
    description_one: 'Fach {{box}}: {{count}} Art',
    description_other: 'Fach {{box}}: {{count}} Arten',
  },
  accuracy: {
    title: 'Trefferquote, 30 Tage',
    up_one: '{{count}} Punkt mehr',
    up_other: '{{count}} Punkte mehr',
    down_one: '{{count}} Punkt weniger',
    down_other: '{{count}} Punkte weniger',
    none: 'Keine Antworten in den letzten 30 Tagen.',
    description: '{{date}}: {{value}}\u00a0% richtig',
  },
  forecast: {
    title: 'Fällig in den nächsten 14 Tagen',
    description_one: '{{date}}: {{count}} Art fällig',
    description_other: '{{date}}: {{count}} Arten fällig',
  },
  confused: {
    title: 'Oft verwechselt',
    count_one: 'einmal',
    count_other: '{{count}}-mal',
  },
  families: {
    title: 'Schwächste Familien',
    remark: 'Zum Üben antippen',
    tally: '{{correctCount}} von {{answerCount}} richtig',
  },
  readiness: {
    title: 'Prüfungsreife',
    estimate: 'Etwa {{value}}\u00a0% könntest du frei benennen',
    basis:
      'Du wusstest {{recalledCount}} von {{checkedCount}} Arten beim ersten Versuch des Tages und hast {{seenCount}} von {{totalCount}} gesehen.',
    pendingTitle: 'Noch zu wenige Antworten aus dem Kopf',
    pending:
      'Bisher {{checkedCount}} von {{requiredCount}} nötigen Arten. Es zählen die Modi Verdeckt und Schriftlich sowie Probeprüfungen, die Auswahl nicht.',
  },
};
