scientific_name: Juglans
family: Juglandaceae
common_names:
  de: Walnuss
  en: Walnuts
intro:
  de: >-
    Der Name ist aus Jovis glans, Eichel des Jupiter, zusammengezogen. Neben der Echten Walnuss
    wird in Auwäldern die amerikanische Schwarznuss angebaut, deren Blätter viel mehr und gesägte
    Fiedern besitzen.
  en: >-
    The name is a contraction of Jovis glans, Jupiter's acorn. Besides the common Walnut, the
    American Black Walnut is grown in floodplain forests; its leaves have many more leaflets,
    which are serrate.
features:
  - organ: stem
    de: Zweige mit gefächertem Mark
    en: Twigs with chambered pith
  - organ: fruit
    de: Große, ungeflügelte, gefurchte Nuss
    en: Large, wingless, furrowed nut
