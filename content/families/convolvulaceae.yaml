scientific_name: Convolvulaceae
synonyms: []
common_names:
  de: Windengewächse
  en: Bindweed family
intro:
  de: >-
    Die überwiegend tropische Familie, zu der auch die Prunkwinden der Gärten gehören, klettert
    ohne Ranken: Der ganze Spross legt sich in Schrauben um seine Stütze. Die großen Blüten sind
    in der Knospe wie ein Schirm gefaltet und gedreht und halten meist nur einen Tag. Die schmarotzenden
    Seiden, früher Cuscutaceae, sind stark abgewandelte Angehörige.
  en: >-
    This mainly tropical family, which includes the morning glories of gardens, climbs without
    tendrils: the whole shoot coils around its support. The large flowers are pleated and furled
    like an umbrella in bud and usually last only a day. The parasitic dodders, formerly Cuscutaceae,
    are highly modified members.
features:
  - organ: stem
    de: Stängel windend oder niederliegend, oft mit Milchsaft
    en: Stem twining or trailing, often with milky sap
  - organ: leaf
    de: Blätter wechselständig, pfeil- bis herzförmig oder verkümmert
    en: Leaves alternate, arrow- to heart-shaped, or vestigial
  - organ: flower
    de: Krone meist ein großer, kaum gelappter Trichter
    en: Corolla usually a large, scarcely lobed funnel
  - organ: fruit
    de: Kapsel mit meist vier Samen
    en: Capsule with usually four seeds
