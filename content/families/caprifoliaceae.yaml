scientific_name: Caprifoliaceae
synonyms: []
common_names:
  de: Geißblattgewächse
  en: Honeysuckle family
intro:
  de: >-
    Im heutigen weiten Umfang schließt die Familie die früheren Kardengewächse (Dipsacaceae) und
    Baldriangewächse (Valerianaceae) ein, während Holunder und Schneeball ausgegliedert wurden.
    So vereint sie Beerensträucher, Lianen und Kräuter mit Köpfchen oder Schirmrispen. Gemeinsam
    sind ihnen gegenständige Blätter und ein unterständiger Fruchtknoten. Die köpfchentragenden
    Arten unterscheiden sich von Korbblütlern durch vier freie, herausragende Staubblätter.
  en: >-
    In its present broad sense the family includes the former teasel family (Dipsacaceae) and
    valerian family (Valerianaceae), while the elders and viburnums have been removed. It thus
    unites berried shrubs, climbers and herbs with heads or corymbs. All share opposite leaves
    and an inferior ovary. The species with heads differ from composites in their four free, protruding
    stamens.
features:
  - organ: leaf
    de: Blätter gegenständig, ohne Nebenblätter
    en: Leaves opposite, without stipules
  - organ: flower
    de: Krone verwachsen, meist etwas zweiseitig symmetrisch
    en: Corolla fused, usually somewhat bilateral
  - organ: flower
    de: Drei bis fünf Staubblätter mit freien Staubbeuteln
    en: Three to five stamens with free anthers
  - organ: fruit
    de: Beere oder einsamige Schließfrucht aus unterständigem Fruchtknoten
    en: Berry or one-seeded dry fruit from an inferior ovary
