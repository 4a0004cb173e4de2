scientific_name: Cotoneaster
family: Rosaceae
common_names:
  de: Zwergmispel
  en: Cotoneasters
intro:
  de: >-
    Die in der Schweiz Steinmispeln genannten Sträucher haben ihr Zentrum in China und im Himalaja.
    Neben wenigen heimischen Felsbewohnern trifft man immer öfter verwilderte Bodendecker aus
    Gärten an.
  en: >-
    These shrubs are centred on China and the Himalaya. Besides a few native rock dwellers, ground-cover
    species that have escaped from gardens are met with more and more often.
features:
  - organ: leaf
    de: Dornenlose Sträucher mit ganzrandigen Blättern
    en: Thornless shrubs with entire leaves
  - organ: fruit
    de: Kleine, meist rote Apfelfrüchte mit Steinkernen
    en: Small, mostly red pomes with stones
