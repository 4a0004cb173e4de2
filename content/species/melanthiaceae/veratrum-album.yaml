id: 780
scientific_name: Veratrum album
author: L.
synonyms: []
common_names:
  de: Weißer Germer
  de_ch: Gemeiner Germer
  en: White False-helleborine
levels: [L3]
height_cm: [60, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind sehr stark giftig; ohne Blüten droht die lebensgefährliche Verwechslung mit
    dem Gelben Enzian, dessen Blätter gegenständig sind.
  en: >-
    All parts are extremely poisonous; out of flower it can be fatally confused with Great Yellow
    Gentian, whose leaves are opposite.
key_features:
  - organ: leaf
    de: Blätter wechselständig, längs gefaltet, unterseits flaumig
    en: Leaves alternate, pleated, downy beneath
  - organ: flower
    de: Große Rispe weißer bis gelbgrüner Sternblüten
    en: Large panicle of white to yellowish-green starry flowers
morphology:
  de: >-
    Mächtige Staude mit dickem, oben behaartem Stängel. Die breit elliptischen, tief längs gefalteten
    Blätter stehen schraubig in drei Zeilen und umfassen ihn mit ihren Scheiden. Die bis 50 cm
    lange Rispe trägt sehr viele 1–2 cm breite Blüten mit sechs weißlichen oder grünlichen, dunkler
    geaderten Perigonblättern und drei Griffeln.
  en: >-
    A massive perennial with a thick stem, hairy above. The broadly elliptic, deeply pleated leaves
    spiral up it in three ranks and clasp it with their sheaths. The panicle, up to 50 cm long,
    bears very many flowers 1–2 cm wide with six whitish or greenish, darker-veined tepals and
    three styles.
facts:
  de: >-
    Vom Vieh gemieden, wird der Germer auf feuchten Alpweiden und Lägern zum hartnäckigen Unkraut.
    Er blüht erst nach vielen Jahren. Merkhilfe: Beim Germer wechseln die Blätter, beim Enzian
    stehen sie zu zweit.
  en: >-
    Avoided by cattle, it becomes a stubborn weed of damp alpine pastures and resting places.
    It flowers only after many years. Remember that gentian leaves go in pairs, while these take
    turns.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white, green]
  flower_shape: [star]
  petal_count: [six]
  flower_size: [10_to_20_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray, candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [radial]
  flower_count: [over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  petal_tip: [pointed]
  flower_markings: [veined]
  spur: [none]
  calyx: [absent]
  stamen_count: [six]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [lily_like]
  leaf_margin: [entire]
  leaf_length: [over_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sheathing, clasping]
  leaf_venation: [parallel]
  leaf_hairs: [soft]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [wrinkled]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [egg, three_sided]
  fruit_appendage: [none]
  habitat: [tall_herbs, meadow, alpine_grassland]
  altitude: [montane, subalpine]
  soil_moisture: [fresh, damp]
  soil_reaction: [neutral, calcareous]
  light: [sun]
