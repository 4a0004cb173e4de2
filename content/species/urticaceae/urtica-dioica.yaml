id: 770
scientific_name: Urtica dioica
author: L.
synonyms: []
common_names:
  de: Große Brennnessel
  de_ch: Grosse Brennnessel
  en: Common Nettle
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [50, 150]
flowering_months: [6, 10]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
toxicity_rejection: >-
  The reference lists allergenic pollen and skin irritation. The sting is brief and is recorded
  as stinging hairs; the plant is not poisonous.
warning:
  de: Die Brennhaare verursachen bei Berührung schmerzhafte Quaddeln.
  en: The stinging hairs raise painful weals on contact.
key_features:
  - organ: leaf
    de: Blätter gegenständig, herzförmig zugespitzt, mit Brennhaaren
    en: Leaves opposite, heart-shaped and pointed, with stinging hairs
  - organ: flower
    de: Hängende grüne Rispen, länger als die Blattstiele
    en: Hanging green panicles, longer than the leaf stalks
morphology:
  de: >-
    Aus zähen, gelben Rhizomen wachsen vierkantige, meist unverzweigte Stängel, die neben Brennhaaren
    viele kurze Haare tragen. Die dunkelgrünen, grob gesägten Blätter sind am Grund herzförmig
    und enden in einem langen Zahn. Die winzigen, grünlichen Blüten stehen in achselständigen
    Rispen, männliche und weibliche auf getrennten Pflanzen.
  en: >-
    Square, mostly unbranched stems, bearing many short hairs besides the stinging ones, grow
    from tough yellow rhizomes. The dark green, coarsely serrate leaves are heart-shaped at the
    base and end in a long tooth. The tiny greenish flowers stand in axillary panicles, male and
    female on separate plants.
facts:
  de: >-
    Die verkieselte Spitze jedes Brennhaars bricht bei Berührung ab und wirkt wie eine Kanüle.
    Der Stickstoffzeiger ernährt die Raupen von Tagpfauenauge, Kleinem Fuchs und Admiral. Aus
    seinen Fasern webte man Nesseltuch.
  en: >-
    The silica tip of each stinging hair snaps on contact and acts like a hypodermic needle. This
    nitrogen indicator feeds the caterpillars of Peacock, Small Tortoiseshell and Red Admiral.
    Its fibres were woven into cloth.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [stinging_hairs]
  flower_color: [green]
  flower_shape: [inconspicuous]
  flower_size: [under_5_mm]
  inflorescence: [panicle, axillary]
  inflorescence_outline: [along_stem, tassel]
  inflorescence_size: [3_to_10_cm]
  flower_count: [over_20]
  stamen_count: [four]
  flower_sex: [dioecious]
  leaf_arrangement: [opposite]
  leaf_shape: [ovate, heart]
  leaf_division: [simple]
  foliage_type: [nettle_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [rough]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [small]
  stem_section: [square]
  stem_hairs: [bristly]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [ruderal, forest_edge, water]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral]
  light: [half_shade, sun]
