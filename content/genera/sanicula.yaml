scientific_name: Sanicula
family: Apiaceae
common_names:
  de: Sanikel
  en: Sanicles
intro:
  de: >-
    Rund vierzig Waldstauden, die fast weltweit verbreitet sind, in Mitteleuropa aber nur mit
    einer Art. Ihre Blätter erinnern eher an Hahnenfuß als an Doldenblütler. Zwittrige und männliche
    Blüten stehen im selben Köpfchen.
  en: >-
    About forty woodland perennials, distributed almost worldwide but with only one species in
    Central Europe. Their leaves suggest a buttercup rather than an umbellifer. Bisexual and male
    flowers share the same small head.
features:
  - organ: flower
    de: Döldchen kopfig, Hülle unscheinbar
    en: Partial umbels head-like, bracts inconspicuous
  - organ: leaf
    de: Blätter handförmig geteilt
    en: Leaves palmately divided
  - organ: fruit
    de: Früchte mit Hakenstacheln
    en: Fruits with hooked spines
