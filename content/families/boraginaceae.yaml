scientific_name: Boraginaceae
synonyms: []
common_names:
  de: Raublattgewächse
  en: Borage family
intro:
  de: >-
    Steife, durch Kalk oder Kieselsäure verstärkte Haare geben den meisten dieser Kräuter ihren
    rauen Griff. Die Blüten wechseln beim Altern häufig von Rosa zu Blau, und oft verengen Schuppen
    den Eingang zur Kronröhre. Viele Arten enthalten leberschädigende Pyrrolizidinalkaloide. Die
    vierteilige Frucht gleicht jener der Lippenblütler, doch Blattstellung und Blütenstand sind
    ganz anders.
  en: >-
    Stiff hairs reinforced with lime or silica give most of these herbs their rough feel. The
    flowers frequently change from pink to blue as they age, and scales often narrow the entrance
    to the corolla tube. Many species contain pyrrolizidine alkaloids that damage the liver. The
    four-part fruit matches that of the labiates, but leaf arrangement and inflorescence are quite
    different.
features:
  - organ: leaf
    de: Blätter wechselständig, ungeteilt, meist steif behaart
    en: Leaves alternate, undivided, usually stiffly hairy
  - organ: flower
    de: Blüten in anfangs schneckenartig eingerollten Wickeln
    en: Flowers in cymes coiled like a snail at first
  - organ: flower
    de: Blüten fünfzählig, verwachsen, oft mit Schlundschuppen
    en: Flowers five-parted, fused, often with throat scales
  - organ: fruit
    de: Vier einsamige Teilfrüchte
    en: Four one-seeded nutlets
