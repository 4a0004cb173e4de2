scientific_name: Origanum
family: Lamiaceae
common_names:
  de: Dost
  en: Marjorams
intro:
  de: >-
    Die meisten der rund vierzig Arten sind aromatische Halbsträucher des östlichen Mittelmeerraums,
    darunter der Majoran. Nur eine wächst wild in Mitteleuropa. Statt stockwerkartiger Quirle
    bilden sie verzweigte Blütenstände aus kurzen Ährchen.
  en: >-
    Most of the forty or so species are aromatic subshrubs of the eastern Mediterranean, Sweet
    Marjoram among them. Only one grows wild in Central Europe. Instead of tiered whorls they
    form branched inflorescences of short spikelets.
features:
  - organ: flower
    de: Blüten in kopfigen Ährchen, diese in Rispen oder Doldenrispen
    en: Flowers in head-like spikelets, forming panicles or flat-topped clusters
  - organ: flower
    de: Hochblätter dachziegelig, oft purpurn; Staubblätter herausragend
    en: Bracts overlapping, often purple; stamens protruding
