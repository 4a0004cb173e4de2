scientific_name: Resedaceae
synonyms: []
common_names:
  de: Resedagewächse
  en: Mignonette family
intro:
  de: >-
    Die kleine Familie mit rund hundert Arten ist in den Trockengebieten vom Mittelmeer bis nach
    Südwestasien zu Hause. Wie die verwandten Kreuzblütler bildet sie Senföle und ernährt Raupen
    von Weißlingen. Bei uns wachsen nur wenige Reseden an warmen Wegrändern, Dämmen und in Steinbrüchen.
  en: >-
    This small family of about a hundred species is at home in dry regions from the Mediterranean
    to south-west Asia. Like the related crucifers it produces mustard oils and feeds the caterpillars
    of white butterflies. Only a few mignonettes grow here, on warm waysides, embankments and
    in quarries.
features:
  - organ: flower
    de: Blüten klein, zweiseitig symmetrisch, Kronblätter zerschlitzt
    en: Flowers small, bilateral, petals deeply slashed
  - organ: fruit
    de: Fruchtknoten und Kapsel oben offen
    en: Ovary and capsule open at the top
  - organ: habit
    de: Kräuter mit langen Trauben und wechselständigen Blättern
    en: Herbs with long racemes and alternate leaves
