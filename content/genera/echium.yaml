scientific_name: Echium
family: Boraginaceae
common_names:
  de: Natternköpfe
  en: Viper's-buglosses
intro:
  de: >-
    Die Gattung ist im Mittelmeerraum und auf den Kanaren vielgestaltig, wo sie meterhohe Blütenkerzen
    bildet. Bei uns ist nur eine Art häufig. Mit ihren zweiseitig symmetrischen Blüten fällt sie
    in der Familie aus dem Rahmen.
  en: >-
    The genus is diverse around the Mediterranean and on the Canaries, where it forms flower spires
    metres tall. Only one species is common here. Its bilaterally symmetrical flowers make it
    the odd one out in the family.
features:
  - organ: flower
    de: Blüten schief trichterförmig, ohne Schlundschuppen
    en: Flowers obliquely funnel-shaped, without throat scales
  - organ: flower
    de: Staubblätter ungleich lang, herausragend
    en: Stamens unequal, protruding
