scientific_name: Sinapis
family: Brassicaceae
common_names:
  de: Senf
  en: Mustards
intro:
  de: >-
    Wenige einjährige, rauhaarige Arten aus dem Mittelmeerraum. Der Acker-Senf ist ein altes Unkraut,
    der Weiße Senf wird als Gründüngung gesät. Vom Kohl trennen sie die mehrnervigen Fruchtklappen.
  en: >-
    A few roughly hairy annuals from the Mediterranean. Charlock is an ancient weed, and White
    Mustard is sown as green manure. Several veins on each fruit valve separate them from the
    cabbages.
features:
  - organ: flower
    de: Blüten gelb, Kelchblätter waagrecht spreizend
    en: Flowers yellow, sepals spreading horizontally
  - organ: fruit
    de: Lang geschnäbelte Schote, Klappen drei- bis fünfnervig
    en: Long-beaked pod, valves with three to five veins
