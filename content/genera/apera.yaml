scientific_name: Apera
family: Poaceae
common_names:
  de: Windhalme
  en: Silky-bents
intro:
  de: >-
    Eine kleine Gattung einjähriger Gräser der Äcker und Sandplätze Eurasiens. Sie ähneln den
    Straußgräsern, zu denen sie früher gezählt wurden, fallen aber durch sehr lange, feine Grannen
    auf.
  en: >-
    A small genus of annual grasses of arable and sandy ground in Eurasia. They resemble the bents,
    with which they used to be classed, but stand out by their very long, fine awns.
features:
  - organ: flower
    de: Kleine einblütige Ährchen mit mehrfach längerer Granne
    en: Small one-flowered spikelets with a much longer awn
  - organ: habit
    de: Einjährig, mit langem Blatthäutchen
    en: Annual, with a long ligule
