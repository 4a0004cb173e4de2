scientific_name: Chaerophyllum
family: Apiaceae
common_names:
  de: Kälberkröpfe
  en: Rough chervils
intro:
  de: >-
    Kerbelähnliche, meist behaarte Kräuter der Säume, Ufer und Bergwiesen. Bei mehreren Arten
    ist der Stängel gefleckt und unter den Knoten kropfig verdickt. Ob die Kronblätter bewimpert
    sind, ist die erste Bestimmungsfrage.
  en: >-
    Mostly hairy herbs of hedge bottoms, banks and mountain meadows that resemble Cow Parsley.
    In several species the stem is spotted and swollen below the nodes. The first question in
    naming them is whether the petals are fringed.
features:
  - organ: fruit
    de: Früchte lang und schmal, durchgehend stumpf gerippt, ungeschnäbelt
    en: Fruits long and narrow, bluntly ribbed throughout, beakless
  - organ: flower
    de: Kronblätter ausgerandet, Hüllchen vorhanden, Hülle meist fehlend
    en: Petals notched, bracteoles present, bracts usually absent
