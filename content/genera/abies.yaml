scientific_name: Abies
family: Pinaceae
common_names:
  de: Tannen
  en: Firs
intro:
  de: >-
    Etwa fünfzig Arten bilden schattige Bergwälder der Nordhalbkugel; in Mitteleuropa ist nur
    die Weiß-Tanne heimisch. Ihre Zapfen stehen wie Kerzen im Wipfel und sind vom Boden aus oft
    nur mit dem Fernglas zu sehen.
  en: >-
    About fifty species form shady mountain forests in the northern hemisphere; only the Silver-fir
    is native to Central Europe. Their cones stand like candles in the treetop and can often be
    seen only with binoculars.
features:
  - organ: leaf
    de: Nadeln einzeln, flach, mit runder Scheibe ansitzend
    en: Needles single, flat, attached by a round disc
  - organ: fruit
    de: Aufrechte Zapfen, deren Schuppen einzeln abfallen
    en: Upright cones whose scales fall one by one
