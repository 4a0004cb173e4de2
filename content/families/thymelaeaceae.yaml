scientific_name: Thymelaeaceae
synonyms: []
common_names:
  de: Seidelbastgewächse
  en: Daphne family
intro:
  de: >-
    Die auch Spatzenzungengewächse genannte Familie ist in Afrika und Australien besonders artenreich.
    Bei uns wachsen einige kleine Sträucher und ein seltenes einjähriges Ackerkraut. Ihre Rinde
    enthält so reißfeste Fasern, dass sich Zweige kaum abbrechen lassen; in Asien wird daraus
    Papier gemacht. Scharfe Diterpene machen die Pflanzen sehr giftig und hautreizend.
  en: >-
    This family is especially diverse in Africa and Australia. Our area has a few small shrubs
    and one rare annual of arable land. The bark contains fibres so strong that twigs can hardly
    be broken off; in Asia it is made into paper. Acrid diterpenes make the plants highly poisonous
    and irritating to the skin.
features:
  - organ: habit
    de: Meist Kleinsträucher mit biegsamen Zweigen und zähem Bast
    en: Mostly small shrubs with pliant twigs and tough inner bark
  - organ: flower
    de: Kronartige Kelchröhre mit vier Zipfeln, oft stark duftend
    en: Petal-like calyx tube with four lobes, often strongly scented
  - organ: flower
    de: Acht Staubblätter in der Röhre, Kronblätter fehlend
    en: Eight stamens inside the tube, petals absent
  - organ: leaf
    de: Blätter meist wechselständig, ungeteilt, ganzrandig
    en: Leaves usually alternate, undivided, entire
