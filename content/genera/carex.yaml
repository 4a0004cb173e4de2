scientific_name: Carex
family: Cyperaceae
common_names:
  de: Seggen
  en: Sedges
intro:
  de: >-
    Mit rund 2000 Arten eine der größten Pflanzengattungen, bei uns mit etwa hundert vertreten.
    Man gliedert sie in einährige, gleichährige und verschiedenährige Seggen. Zur Bestimmung braucht
    man reife Schläuche, die Narbenzahl und die Grundscheiden.
  en: >-
    With some 2,000 species this is one of the largest plant genera, about a hundred of them growing
    here. They are grouped by having one spike, similar spikes or dissimilar spikes. Identification
    needs ripe utricles, the stigma count and the basal sheaths.
features:
  - organ: fruit
    de: Frucht von einem geschlossenen Schlauch umhüllt
    en: Fruit enclosed in a closed utricle
  - organ: flower
    de: Blüten eingeschlechtig, ohne Blütenhülle
    en: Flowers unisexual, without a perianth
  - organ: stem
    de: Stängel meist dreikantig, Blätter dreizeilig
    en: Stem usually triangular, leaves in three ranks
