scientific_name: Urtica
family: Urticaceae
common_names:
  de: Brennnessel
  en: Nettles
intro:
  de: >-
    Der Name kommt vom lateinischen urere, brennen. Die Brennhaare spritzen ein Gemisch reizender
    Stoffe in die Haut und halten so Weidetiere fern. Beide häufigen Arten zeigen stickstoffreiche
    Böden an.
  en: >-
    The name comes from the Latin urere, to burn. The stinging hairs inject a mixture of irritants
    into the skin and so keep grazing animals away. Both common species indicate nitrogen-rich
    soil.
features:
  - organ: leaf
    de: Blätter gegenständig, grob gesägt, mit Nebenblättern
    en: Leaves opposite, coarsely serrate, with stipules
  - organ: stem
    de: Stängel vierkantig, mit Brennhaaren
    en: Stem square, with stinging hairs
