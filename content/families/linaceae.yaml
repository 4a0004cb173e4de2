scientific_name: Linaceae
synonyms: []
common_names:
  de: Leingewächse
  en: Flax family
intro:
  de: >-
    Die etwa 250 Arten sind in den Tropen oft holzig, bei uns dagegen schlanke Kräuter offener,
    magerer Standorte. Ihre Stängel enthalten reißfeste Fasern, aus denen Leinen gewebt wird,
    und die Samen verschleimen bei Nässe. Die Blüten öffnen sich morgens und verlieren oft schon
    mittags ihre Kronblätter.
  en: >-
    The 250 or so species are often woody in the tropics, but here they are slender herbs of open,
    infertile ground. Their stems contain strong fibres from which linen is woven, and the seeds
    turn slimy when wet. The flowers open in the morning and often drop their petals by midday.
features:
  - organ: flower
    de: Fünf freie, in der Knospe gedrehte, hinfällige Kronblätter
    en: Five free, fleeting petals, twisted in bud
  - organ: flower
    de: Fünf am Grund verbundene Staubblätter, meist fünf Griffel
    en: Five stamens joined at the base, usually five styles
  - organ: leaf
    de: Blätter schmal, sitzend, ganzrandig
    en: Leaves narrow, sessile, entire
  - organ: fruit
    de: Kugelige, zehnsamige Kapsel
    en: Globose, ten-seeded capsule
