scientific_name: Carlina
family: Asteraceae
common_names:
  de: Eberwurzen
  en: Carline thistles
intro:
  de: >-
    Distelartige Pflanzen trockener Weiden mit Schwerpunkt am Mittelmeer. Statt Zungenblüten werben
    strohige Hüllblätter um Insekten und schließen den Kopf bei Nässe. Eine Legende verbindet
    den Namen mit Karl dem Großen.
  en: >-
    Thistle-like plants of dry pastures, centred on the Mediterranean. Strawy bracts instead of
    rays advertise to insects and close the head in wet weather. A legend links the name with
    Charlemagne.
features:
  - organ: flower
    de: Innere Hüllblätter strahlend, trocken, silbern oder strohgelb
    en: Inner bracts radiating, dry, silvery or straw yellow
  - organ: flower
    de: Äußere Hüllblätter laubartig und stachelig
    en: Outer bracts leafy and spiny
  - organ: fruit
    de: Pappus gefiedert
    en: Pappus feathery
