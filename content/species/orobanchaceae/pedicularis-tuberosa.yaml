id: 512
scientific_name: Pedicularis tuberosa
author: L.
synonyms: []
common_names:
  de: Knolliges Läusekraut
  de_ch: Knolliges Läusekraut
  en: Long-beaked Yellow Lousewort
levels: [L3]
height_cm: [10, 25]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: true
warning:
  de: Das ganze Kraut enthält giftige Iridoide wie Aucubin.
  en: The whole plant contains poisonous iridoids such as aucubin.
key_features:
  - organ: flower
    de: Blüten blassgelb, Oberlippe in einen langen Schnabel ausgezogen
    en: Flowers pale yellow, upper lip drawn out into a long beak
  - organ: stem
    de: Stängel bogig aufsteigend, unten ringsum behaart
    en: Stem curving upwards, hairy all round at the base
morphology:
  de: >-
    Aus einem knollig verdickten Wurzelstock wachsen schmale Grundblätter, deren Fiedern nochmals
    tief eingeschnitten sind, und wenig beblätterte Stängel. Die 15–20 mm langen Blüten bilden
    eine kurze, kopfige Traube und sind seitlich verdreht, sodass sie von oben wie ein Windrädchen
    aussieht. Die Kelchzipfel sind blattartig gezähnt.
  en: >-
    A tuberous rootstock produces narrow basal leaves, whose leaflets are deeply cut again, and
    sparsely leafy stems. The flowers, 15–20 mm long, form a short, head-like raceme and are twisted
    sideways, so that from above it looks like a pinwheel. The calyx lobes are leafy and toothed.
facts:
  de: >-
    Es schmarotzt auf Gräsern und Seggen saurer Magerrasen, vor allem in den Zentral- und Südalpen.
    Hummeln schütteln den Pollen durch Vibrieren ihrer Flugmuskeln aus dem engen Schnabel der
    Oberlippe.
  en: >-
    It parasitises grasses and sedges in poor, acid turf, chiefly in the central and southern
    Alps. Bumblebees shake the pollen out of the narrow beak of the upper lip by vibrating their
    flight muscles.
traits:
  plant_group: [herb]
  growth_form: [ascending]
  life_span: [perennial]
  underground_organ: [tuber]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [two_lipped]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [raceme, head]
  inflorescence_outline: [candle]
  inflorescence_size: [3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  upper_lip: [beaked]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [lanceolate]
  leaf_division: [multiply_divided]
  foliage_type: [feathery]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [spreading, in_lines]
  stem_branching: [unbranched]
  stem_leafiness: [few_leaves]
  fruit_type: [capsule]
  fruit_shape: [egg]
  fruit_appendage: [none]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic]
  light: [sun]
