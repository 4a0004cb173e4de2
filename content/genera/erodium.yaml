scientific_name: Erodium
family: Geraniaceae
common_names:
  de: Reiherschnabel
  en: Stork's-bills
intro:
  de: >-
    Die meist einjährigen Kräuter sind vor allem im Mittelmeergebiet zu Hause und besiedeln bei
    uns offene, warme Böden. Ihre Teilfrüchte lösen sich mitsamt der Granne, die auf Luftfeuchtigkeit
    wie ein Hygrometer reagiert.
  en: >-
    These mostly annual herbs are at home chiefly around the Mediterranean and colonise open,
    warm ground here. Their mericarps come away complete with the awn, which responds to humidity
    like a hygrometer.
features:
  - organ: leaf
    de: Blätter gefiedert, länger als breit
    en: Leaves pinnate, longer than wide
  - organ: fruit
    de: Grannen schraubig gedreht
    en: Awns spirally twisted
  - organ: flower
    de: Dolden, fünf fruchtbare Staubblätter
    en: Umbels, five fertile stamens
