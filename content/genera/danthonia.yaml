scientific_name: Danthonia
family: Poaceae
common_names:
  de: Dreizahngräser
  en: Heath-grasses
intro:
  de: >-
    Horstgräser magerer Böden, deren Verwandtschaft vor allem auf der Südhalbkugel und in Amerika
    lebt. Viele bilden Blüten, die sich nie öffnen. Benannt sind sie nach dem französischen Botaniker
    Étienne Danthoine.
  en: >-
    Tufted grasses of poor soils whose relatives live chiefly in the southern hemisphere and the
    Americas. Many produce florets that never open. They are named after the French botanist Étienne
    Danthoine.
features:
  - organ: leaf
    de: Blatthäutchen durch Haare ersetzt
    en: Ligule replaced by hairs
  - organ: flower
    de: Wenige große Ährchen, von den Hüllspelzen umschlossen
    en: Few large spikelets, enclosed by their glumes
