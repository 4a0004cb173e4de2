scientific_name: Robinia
family: Fabaceae
common_names:
  de: Robinie
  en: False-acacias
intro:
  de: >-
    Die wenigen Arten dieser Gehölzgattung stammen aus Nordamerika. Eine davon ist in Europa weithin
    eingebürgert und wird oft fälschlich Akazie genannt; echte Akazien haben jedoch keine Schmetterlingsblüten.
  en: >-
    The few species of this woody genus come from North America. One is widely naturalised in
    Europe and often wrongly called acacia; true acacias, however, do not have pea flowers.
features:
  - organ: leaf
    de: Blätter unpaarig gefiedert, mit Nebenblattdornen
    en: Leaves odd-pinnate, with stipular spines
  - organ: flower
    de: Bäume mit hängenden, weißen oder rosa Trauben
    en: Trees with hanging white or pink racemes
