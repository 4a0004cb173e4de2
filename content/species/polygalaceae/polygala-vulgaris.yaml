id: 552
scientific_name: Polygala vulgaris
author: L.
synonyms: []
common_names:
  de: Gewöhnliches Kreuzblümchen
  de_ch: Wiesen-Kreuzblume
  en: Common Milkwort
levels: [L2, L3, SILVER]
height_cm: [10, 30]
flowering_months: [5, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Blüten meist blau, mit zwei Flügeln und weißem Fransenbüschel
    en: Flowers usually blue, with two wings and a white fringed crest
  - organ: leaf
    de: Blätter wechselständig, nach oben länger, keine Rosette
    en: Leaves alternate, longer towards the top, no rosette
morphology:
  de: >-
    Die dünnen, aufsteigenden Stängel tragen unten kleine, elliptische und oben längere, lanzettliche
    Blätter. In der lockeren Traube stehen blaue, violette oder rosa Blüten, deren Tragblätter
    die Knospen nicht überragen. Zwei netzadrige, kronblattartige Kelchblätter umschließen die
    Kronröhre mit ihrem gefransten Anhängsel. Später vergrünen sie und decken die flache, herzförmige
    Kapsel.
  en: >-
    The thin, ascending stems carry small elliptic leaves below and longer lanceolate ones above.
    The loose raceme holds blue, violet or pink flowers whose bracts do not overtop the buds.
    Two net-veined, petal-like sepals enclose the corolla tube with its fringed crest. Later they
    turn green and cover the flat, heart-shaped capsule.
facts:
  de: >-
    Polygala heißt viel Milch, denn man glaubte, das Kraut steigere den Ertrag der Kühe. Tatsächlich
    zeigt es magere, eher saure Wiesen und Weiden an. Die Fransen dienen Insekten als Landeplatz.
  en: >-
    Polygala means much milk, because the herb was believed to raise the yield of cows. In fact
    it indicates poor, rather acid meadows and pastures. The fringe serves insects as a landing
    place.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue, purple, pink]
  flower_shape: [irregular]
  flower_shade: [bright]
  petal_count: [three]
  flower_size: [5_to_10_mm]
  inflorescence: [raceme]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [veined]
  spur: [none]
  calyx: [free]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [under_2_cm, 2_to_5_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [from_base]
  stem_leafiness: [leafy]
  fruit_type: [capsule]
  fruit_shape: [flat, heart]
  fruit_appendage: [wing]
  habitat: [meadow, heath, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
