scientific_name: Empetrum
family: Ericaceae
common_names:
  de: Krähenbeeren
  en: Crowberries
intro:
  de: >-
    Die heideartigen Zwergsträucher bewohnen kühle Gebiete beider Erdhälften, von Küstendünen
    bis ins Hochgebirge. Wegen ihrer stark vereinfachten, vom Wind bestäubten Blüten stellte man
    sie lange in eine eigene Familie, die Empetraceae.
  en: >-
    These heath-like dwarf shrubs inhabit cool regions of both hemispheres, from coastal dunes
    to high mountains. Because of their much simplified, wind-pollinated flowers they were long
    placed in a family of their own, Empetraceae.
features:
  - organ: flower
    de: Blüten unscheinbar, dreizählig, mit freien Kronblättern
    en: Flowers inconspicuous, three-parted, with free petals
  - organ: fruit
    de: Beerenartige Steinfrüchte zwischen nadelförmigen Blättern
    en: Berry-like drupes among needle-shaped leaves
