scientific_name: Mercurialis
family: Euphorbiaceae
common_names:
  de: Bingelkraut
  en: Mercuries
intro:
  de: >-
    Die unscheinbaren, windblütigen Kräuter sind nach dem Gott Merkur benannt. Sie erinnern an
    Brennnesseln ohne Brennhaare, riechen zerrieben unangenehm und sind giftig. Männliche und
    weibliche Blüten stehen meist auf getrennten Pflanzen.
  en: >-
    These modest, wind-pollinated herbs are named after the god Mercury. They recall nettles without
    stings, smell unpleasant when crushed and are poisonous. Male and female flowers are usually
    on separate plants.
features:
  - organ: leaf
    de: Blätter gegenständig, ohne Milchsaft
    en: Leaves opposite, without latex
  - organ: flower
    de: Blüten grün, dreizählig, männliche in Scheinähren
    en: Flowers green, three-parted, the males in spikes
  - organ: fruit
    de: Zweiteilige Kapsel
    en: Two-lobed capsule
