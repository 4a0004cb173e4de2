scientific_name: Cistaceae
synonyms: []
common_names:
  de: Zistrosengewächse
  en: Rock-rose family
intro:
  de: >-
    Rund 200 Sträucher und Kräuter sonniger, magerer Standorte bilden diese Familie, die im Mittelmeergebiet
    ganze Gebüschlandschaften prägt. Nördlich der Alpen wachsen fast nur niedrige Sonnenröschen
    und Nadelröschen. Ihre kurzlebigen Blüten bieten reichlich Pollen. Von gelben Fingerkräutern
    und Hahnenfüßen unterscheiden sie die ungeteilten Blätter und der einzige Fruchtknoten.
  en: >-
    About 200 shrubs and herbs of sunny, infertile places make up this family, which shapes whole
    scrub landscapes round the Mediterranean. North of the Alps there is little but low Helianthemum
    and Fumana. Their short-lived flowers offer abundant pollen. Undivided leaves and a single
    ovary separate them from yellow cinquefoils and buttercups.
features:
  - organ: flower
    de: Fünf freie, zerknitterte, hinfällige Kronblätter
    en: Five free, crumpled petals that soon fall
  - organ: flower
    de: Drei große und zwei kleine Kelchblätter
    en: Three large and two small sepals
  - organ: flower
    de: Viele Staubblätter, ein oberständiger Fruchtknoten
    en: Many stamens, one superior ovary
  - organ: habit
    de: Zwergsträucher mit ganzrandigen, meist gegenständigen Blättern
    en: Dwarf shrubs with entire, usually opposite leaves
