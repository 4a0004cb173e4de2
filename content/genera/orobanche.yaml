scientific_name: Orobanche
family: Orobanchaceae
common_names:
  de: Sommerwurzen, Würger
  en: Broomrapes
intro:
  de: >-
    Diese Vollschmarotzer sitzen mit einer Knolle auf fremden Wurzeln und erscheinen nur zum Blühen
    über der Erde. Viele sind an wenige Wirte gebunden. Man notiere deshalb die Nachbarpflanzen
    sowie Narbenfarbe und Duft frischer Blüten.
  en: >-
    These total parasites sit on other plants' roots by means of a tuber and come above ground
    only to flower. Many are tied to a few hosts, so note the neighbouring plants as well as the
    stigma colour and scent of fresh flowers.
features:
  - organ: habit
    de: Gelblich, braun oder rötlich, nur mit Schuppenblättern
    en: Yellowish, brown or reddish, with scale leaves only
  - organ: flower
    de: Blüten gebogene, zweilippige Röhren in allseitswendiger Ähre
    en: Flowers curved, two-lipped tubes facing all ways in a spike
