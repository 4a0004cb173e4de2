scientific_name: Laburnum
family: Fabaceae
common_names:
  de: Goldregen
  en: Laburnums
intro:
  de: >-
    Die Gattung besteht aus zwei kleinen Baumarten der süd- und mitteleuropäischen Gebirge. In
    Gärten steht meist ihr Bastard. Alle sind durch Cytisin sehr giftig, besonders die Samen.
  en: >-
    The genus consists of two small trees from the mountains of southern and central Europe. Gardens
    mostly grow their hybrid. All are very poisonous owing to cytisine, especially the seeds.
features:
  - organ: flower
    de: Gelbe Blüten in langen Hängetrauben
    en: Yellow flowers in long hanging racemes
  - organ: leaf
    de: Dornenlose Gehölze mit großen, dreizähligen Blättern
    en: Thornless woody plants with large trifoliate leaves
