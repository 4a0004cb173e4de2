scientific_name: Conium
family: Apiaceae
common_names:
  de: Schierling
  en: Hemlocks
intro:
  de: >-
    Eine kleine Gattung Eurasiens und Afrikas, deren einzige heimische Art zu den giftigsten Pflanzen
    Europas zählt. Sie bildet Alkaloide, was bei Doldenblütlern ungewöhnlich ist. Der ebenso gefährliche
    Wasserschierling gehört zur Gattung Cicuta.
  en: >-
    A small genus of Eurasia and Africa whose only species here ranks among Europe's most poisonous
    plants. It produces alkaloids, which is unusual in umbellifers. The equally dangerous Cowbane
    belongs to the genus Cicuta.
features:
  - organ: stem
    de: Stängel kahl, bereift, rot gefleckt
    en: Stem hairless, with a bloom, red-spotted
  - organ: fruit
    de: Früchte rundlich, mit welligen Rippen
    en: Fruits roundish, with wavy ribs
  - organ: flower
    de: Hülle und einseitige Hüllchen vorhanden
    en: Bracts and one-sided bracteoles present
