scientific_name: Urticaceae
synonyms: []
common_names:
  de: Brennnesselgewächse
  en: Nettle family
intro:
  de: >-
    Zur Familie gehören bei uns die Brennnesseln und die Glaskräuter, die keine Brennhaare besitzen.
    Alle sind windblütige Kräuter nährstoffreicher Orte. Ihre Staubfäden liegen in der Knospe
    gespannt und schnellen beim Aufblühen zurück, sodass kleine Pollenwolken aufsteigen. Die Stängel
    enthalten lange Bastfasern. Taubnesseln sehen ähnlich aus, sind aber Lippenblütler.
  en: >-
    Here the family comprises the nettles and the pellitories, which have no stinging hairs. All
    are wind-pollinated herbs of fertile places. Their filaments lie under tension in the bud
    and spring back as it opens, sending up small puffs of pollen. The stems contain long bast
    fibres. Dead-nettles look similar but belong to the mint family.
features:
  - organ: flower
    de: Blüten winzig, grün, vierzählig, meist eingeschlechtig, in den Blattachseln
    en: Flowers tiny, green, four-parted, mostly unisexual, in the leaf axils
  - organ: leaf
    de: Blätter einfach, oft gegenständig und mit Brennhaaren
    en: Leaves simple, often opposite and with stinging hairs
  - organ: fruit
    de: Kräuter mit einsamigen Nüsschen
    en: Herbs with one-seeded achenes
