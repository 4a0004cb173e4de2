scientific_name: Lolium
family: Poaceae
common_names:
  de: Lolche, Weidelgräser
  en: Rye-grasses
intro:
  de: >-
    Die Gattung stellt die wichtigsten Futter- und Rasengräser des intensiv genutzten Grünlands,
    dazu fast verschwundene Ackerbegleiter wie den Taumel-Lolch. Mit den breitblättrigen Schwingeln
    ist sie eng verwandt.
  en: >-
    The genus supplies the chief fodder and lawn grasses of intensively used grassland, as well
    as nearly vanished cornfield weeds such as Darnel. It is closely related to the broad-leaved
    fescues.
features:
  - organ: flower
    de: Ährchen zweizeilig sitzend, mit der Schmalseite zur Achse
    en: Spikelets stalkless in two rows, edgeways to the axis
  - organ: flower
    de: Seitliche Ährchen mit nur einer Hüllspelze
    en: Side spikelets with only one glume
