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
    de: Windend oder niederliegend, oft mit Milchsaft
    en: Twining or trailing, often with milky sap
  - organ: leaf
    de: Wechselständig, pfeil- bis herzförmig oder verkümmert
    en: Alternate, arrow- to heart-shaped, or vestigial
  - organ: flower
    de: Meist ein großer, kaum gelappter Trichter
    en: Usually a large, scarcely lobed funnel
  - organ: fruit
    de: Kapsel mit meist vier Samen
    en: Capsule with usually four seeds
