scientific_name: Sanguisorba
family: Rosaceae
common_names:
  de: Wiesenknopf
  en: Burnets
intro:
  de: >-
    Mit ihren knopfartigen Köpfen sehen diese Wiesenstauden kaum wie Rosengewächse aus, doch Fiederblätter
    und Nebenblätter verraten sie. Innerhalb der Gattung lässt sich der Übergang von der Insekten-
    zur Windbestäubung beobachten.
  en: >-
    With their button-like heads these meadow perennials hardly look like members of the rose
    family, but pinnate leaves and stipules betray them. The genus shows the transition from insect
    to wind pollination.
features:
  - organ: flower
    de: Dichte Köpfe aus kronlosen, vierzähligen Blüten
    en: Dense heads of petalless, four-parted flowers
  - organ: leaf
    de: Blätter unpaarig gefiedert, mit gestielten, gezähnten Blättchen
    en: Leaves odd-pinnate, with stalked, toothed leaflets
