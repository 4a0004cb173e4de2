scientific_name: Verbascum
family: Scrophulariaceae
common_names:
  de: Königskerzen
  en: Mulleins
intro:
  de: >-
    Die meist zweijährigen, hohen Rosettenpflanzen besiedeln sonnige, gestörte Böden und sind
    in der Türkei besonders artenreich. Zum Bestimmen prüft man die Farbe der Staubfadenwolle
    und ob die Blätter am Stängel herablaufen. Bastarde sind häufig.
  en: >-
    These tall, mostly biennial rosette plants colonise sunny, disturbed ground and are especially
    diverse in Turkey. To identify them, check the colour of the filament wool and whether the
    leaves run down the stem. Hybrids are frequent.
features:
  - organ: flower
    de: Blüten radförmig, fast regelmäßig fünfzipflig, meist gelb
    en: Flowers wheel-shaped, almost regularly five-lobed, usually yellow
  - organ: flower
    de: Fünf Staubblätter, mindestens drei mit wolligen Fäden
    en: Five stamens, at least three with woolly filaments
  - organ: leaf
    de: Blätter wechselständig, oft filzig
    en: Leaves alternate, often felted
