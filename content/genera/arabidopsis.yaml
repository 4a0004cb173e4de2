scientific_name: Arabidopsis
family: Brassicaceae
common_names:
  de: Schmalwand
  en: Thale cresses
intro:
  de: >-
    Kleine Gattung zierlicher Rosettenpflanzen, die durch die Acker-Schmalwand als Labororganismus
    weltbekannt wurde. Der Name bedeutet «wie Arabis aussehend»; heute gehören auch die früheren
    Schaumkressen dazu.
  en: >-
    A small genus of slender rosette plants, made world-famous by Thale Cress as a laboratory
    organism. The name means 'looking like Arabis'; the former genus Cardaminopsis is now included.
features:
  - organ: fruit
    de: Sehr schmale, abstehende Schoten
    en: Very narrow, spreading pods
  - organ: leaf
    de: Blätter mit Gabelhaaren, Stängelblätter nicht umfassend
    en: Leaves with forked hairs, stem leaves not clasping
