scientific_name: Melittis
family: Lamiaceae
common_names:
  de: Immenblatt
  en: Bastard balm
intro:
  de: >-
    Die Gattung besteht aus einer einzigen, in der Blütenfarbe sehr veränderlichen Art Süd- und
    Mitteleuropas. Ihr Laub erinnert an die Zitronenmelisse, ihre Blüten gehören zu den größten
    der heimischen Lippenblütler.
  en: >-
    The genus consists of a single species of southern and central Europe, very variable in flower
    colour. Its foliage recalls Lemon Balm, and its flowers are among the largest of any native
    labiate.
features:
  - organ: flower
    de: Krone 3–4 cm lang, mit fast flacher Oberlippe
    en: Corolla 3–4 cm long, with an almost flat upper lip
  - organ: flower
    de: Kelch weit, häutig, viel breiter als die Kronröhre
    en: Calyx wide, thin, much broader than the corolla tube
