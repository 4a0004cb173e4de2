scientific_name: Dipsacus
family: Caprifoliaceae
common_names:
  de: Karden
  en: Teasels
intro:
  de: >-
    Hohe, stachelige Zweijährige, die wie Disteln wirken, aber gegenständige Blätter und freie
    Staubbeutel haben. Mit den Köpfen der Weber-Karde raute man früher Wolltuch auf. Die Gattung
    war namengebend für die Kardengewächse.
  en: >-
    Tall, prickly biennials that look like thistles but have opposite leaves and free anthers.
    The heads of Fuller's Teasel were once used to raise the nap on woollen cloth. The genus gave
    its name to the former Dipsacaceae.
features:
  - organ: stem
    de: Stängel stachelig
    en: Stem prickly
  - organ: flower
    de: Eiförmige oder kugelige Köpfe mit stechenden Spreublättern
    en: Egg-shaped or globular heads with spiny scales
