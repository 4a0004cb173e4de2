scientific_name: Heracleum
family: Apiaceae
common_names:
  de: Bärenklau
  en: Hogweeds
intro:
  de: >-
    Derbe, borstige Doldenblütler, deren Größe ihnen den Namen des Herakles eintrug. Besonders
    viele Arten wachsen im Kaukasus und in China. Ihr Saft kann zusammen mit Sonnenlicht die Haut
    schädigen.
  en: >-
    Coarse, bristly umbellifers whose size earned them the name of Heracles. The Caucasus and
    China are particularly rich in species. Combined with sunlight, their sap can injure the skin.
features:
  - organ: leaf
    de: Blätter groß, in breite, gelappte Abschnitte geteilt
    en: Leaves large, divided into broad, lobed segments
  - organ: flower
    de: Randblüten meist stark vergrößert
    en: Outer flowers usually much enlarged
  - organ: fruit
    de: Früchte scheibenförmig, geflügelt, mit keuligen Ölstriemen
    en: Fruits disc-shaped, winged, with club-shaped oil ducts
