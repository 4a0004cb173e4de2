scientific_name: Potentilla
family: Rosaceae
common_names:
  de: Fingerkraut
  en: Cinquefoils
intro:
  de: >-
    Die artenreiche Gattung wächst vom Wegrand bis zum Gipfelgrat. Ihre gelben oder weißen Blüten
    ähneln denen des Hahnenfußes, glänzen aber nicht und haben einen Außenkelch. Blattteilung
    und Behaarung kennzeichnen die Arten.
  en: >-
    This large genus grows from waysides to summit ridges. Its yellow or white flowers resemble
    buttercups but are not glossy and have an epicalyx. Leaf division and hairs mark the species.
features:
  - organ: leaf
    de: Blätter gefingert, dreizählig oder gefiedert
    en: Leaves digitate, trifoliate or pinnate
  - organ: flower
    de: Außenkelch, Kronblätter oft ausgerandet
    en: Epicalyx present, petals often notched
  - organ: fruit
    de: Nüsschen auf trockenem Fruchtboden, Griffel abfallend
    en: Achenes on a dry receptacle, styles falling
