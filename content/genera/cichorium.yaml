scientific_name: Cichorium
family: Asteraceae
common_names:
  de: Wegwarten
  en: Chicories
intro:
  de: >-
    Eine kleine Gattung aus dem Mittelmeerraum, zu der auch die Kulturpflanzen Endivie und Chicorée
    gehören. Nach ihr heißt die Unterfamilie Cichorioideae, deren heimische Vertreter Milchsaft
    und ausschließlich Zungenblüten besitzen.
  en: >-
    A small Mediterranean genus that also includes the crops endive and witloof. It gives its
    name to the subfamily Cichorioideae, whose native members have milky sap and strap florets
    only.
features:
  - organ: flower
    de: Hellblaue Zungenblüten, Köpfe großteils sitzend
    en: Light blue strap florets, heads mostly sessile
  - organ: fruit
    de: Pappus nur ein Krönchen kurzer Schuppen
    en: Pappus only a crown of short scales
